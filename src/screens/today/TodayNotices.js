import {useNavigation} from '@react-navigation/native';
import {useUnsentText} from '@smetka/core/hooks/today/useUnsentText';
import {joinDetails} from '@smetka/domain/text';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  Notice,
  SyncNotice,
} from '~components/Common';

/** Unsent entries, and the clients' approvals that the owner has yet to accept. */
const TodayNotices = ({approvalRows}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unsentText = useUnsentText();
  return (
    <>
      <SyncNotice />
      {unsentText && (
        <Notice
          icon={CloudUpload}
          text={unsentText}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      {approvalRows.length > 0 && (
        <ListCard>
          {approvalRows.map(({id, group, client}) => (
            <ListRow
              key={id}
              leading={<IconTile icon={BadgeCheck} tone="success" />}
              title={t('today.approval')}
              subtitle={joinDetails([client?.name, group.order.title])}
              subtitleLineCount={2}
              hasChevron
              onPress={() => navigation.navigate('Documents', {orderId: id})}
            />
          ))}
        </ListCard>
      )}
    </>
  );
};

export default TodayNotices;
