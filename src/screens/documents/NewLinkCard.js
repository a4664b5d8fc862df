import {useNewLink} from '@smetka/core/hooks/documents/useNewLink';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton, CheckboxRow} from '~components/Common';
import LinkCard from './LinkCard';

const NewLinkCard = ({group, kind}) => {
  const {t} = useTranslation();
  const newLink = useNewLink(group, kind);
  return (
    <LinkCard
      group={group}
      kind={kind}
      badge={newLink.badge}
      description={newLink.description}>
      {newLink.settings.length > 0 && (
        <View>
          {newLink.settings.map(({key, ...checkboxProps}) => (
            <CheckboxRow key={key} {...checkboxProps} />
          ))}
        </View>
      )}
      <ActionButton
        isCompact
        icon={Link}
        label={t('documents.links.create')}
        isDisabled={!newLink.canSubmit}
        isLoading={newLink.isCreating}
        onPress={newLink.submitLink}
      />
    </LinkCard>
  );
};

export default NewLinkCard;
