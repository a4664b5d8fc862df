import {useActiveLink} from '@smetka/core/hooks/documents/useActiveLink';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButton, Card, IconTile, ListRow} from '~components/Common';

/** A client's answer on `link` that the owner has not accepted yet. */
const ApprovalCard = ({group, link}) => {
  const {t} = useTranslation();
  const {answerText, acceptApproval} = useActiveLink(group, link);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={BadgeCheck} tone="success" />}
        title={t('documents.links.approvalTitle')}
        subtitle={answerText}
      />
      <ActionButton
        isCompact
        variant="accent"
        label={t('documents.links.accept')}
        onPress={acceptApproval}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {paddingTop: 4}});

export default ApprovalCard;
