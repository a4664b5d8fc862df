import {Button, Checkbox} from '@mantine/core';
import {useNewLink} from '@smetka/core/hooks/documents/useNewLink';
import {Link} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import LinkPanel from './LinkPanel';

const NewLinkPanel = ({group, kind, onOpenSection}) => {
  const {t} = useTranslation();
  const newLink = useNewLink(group, kind);
  return (
    <LinkPanel
      group={group}
      kind={kind}
      badge={newLink.badge}
      description={newLink.description}
      onOpenSection={onOpenSection}>
      {newLink.settings.map(({key, label, isChecked, onChange}) => (
        <Checkbox
          key={key}
          label={label}
          checked={isChecked}
          onChange={event => onChange(event.currentTarget.checked)}
        />
      ))}
      <Button
        mt={4}
        leftSection={<Link size={18} />}
        disabled={!newLink.canSubmit}
        loading={newLink.isCreating}
        onClick={newLink.submitLink}>
        {t('documents.links.create')}
      </Button>
    </LinkPanel>
  );
};

export default NewLinkPanel;
