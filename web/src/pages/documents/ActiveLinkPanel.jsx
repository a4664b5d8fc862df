import {Button, Group} from '@mantine/core';
import {useActiveLink} from '@smetka/core/hooks/documents/useActiveLink';
import {Copy, ExternalLink, Share2} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import LinkPanel from './LinkPanel';

const LinkButton = props => (
  <Button variant="default" flex="1 1 auto" px="sm" {...props} />
);

const ActiveLinkPanel = ({group, link, onOpenSection}) => {
  const {t} = useTranslation();
  const activeLink = useActiveLink(group, link);
  return (
    <LinkPanel
      group={group}
      kind={link.kind}
      badge={activeLink.badge}
      description={activeLink.description}
      onOpenSection={onOpenSection}>
      <Group gap={8} mt={4}>
        <LinkButton
          variant="filled"
          leftSection={<Copy size={18} />}
          onClick={activeLink.copyLink}>
          {t('documents.links.copy')}
        </LinkButton>
        {navigator.share && (
          <LinkButton
            leftSection={<Share2 size={18} />}
            onClick={activeLink.shareLink}>
            {t('documents.share')}
          </LinkButton>
        )}
        <LinkButton
          leftSection={<ExternalLink size={18} />}
          onClick={activeLink.openLink}>
          {t('documents.links.open')}
        </LinkButton>
        <LinkButton
          variant="subtle"
          color="danger"
          loading={activeLink.isRevoking}
          onClick={activeLink.confirmRevocation}>
          {t('documents.links.revoke')}
        </LinkButton>
      </Group>
    </LinkPanel>
  );
};

export default ActiveLinkPanel;
