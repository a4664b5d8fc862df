// The active links in the order page's side column. DocumentsDialog creates and revokes them.
import {Button, Stack, Text} from '@mantine/core';
import {listLinkItems} from '@smetka/core/hooks/documents/linkItems';
import {useActiveLink} from '@smetka/core/hooks/documents/useActiveLink';
import {Copy} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import StatusBadge from '../../components/StatusBadge';

const LinkCard = ({group, item: {link, hasPendingApproval}}) => {
  const {t} = useTranslation();
  const {badge, description, answerText, acceptApproval, copyLink} =
    useActiveLink(group, link);
  return (
    <Card
      title={t(`documents.links.kinds.${link.kind}`)}
      action={<StatusBadge {...badge} />}>
      <Stack gap="xs">
        <Text size="sm" c="dimmed">
          {hasPendingApproval ? answerText : description}
        </Text>
        {hasPendingApproval && (
          <Button onClick={acceptApproval}>
            {t('documents.links.accept')}
          </Button>
        )}
        <Button
          variant="default"
          leftSection={<Copy size={18} />}
          onClick={copyLink}>
          {t('documents.links.copyLink')}
        </Button>
      </Stack>
    </Card>
  );
};

const OrderLinksCard = ({group}) =>
  listLinkItems(group)
    .filter(item => item.link)
    .map(item => <LinkCard key={item.key} group={group} item={item} />);

export default OrderLinksCard;
