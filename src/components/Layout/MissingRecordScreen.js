import {useNavigation} from '@react-navigation/native';
import {selectIsDownloading} from '@smetka/core/redux/reducers/replicaSlice';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyPlaceholder, SyncNotice} from '~components/Common';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScroll from './ScreenScroll';

/** Replaces the screen of a record that is deleted, or that the first download has not reached yet. */
const MissingRecordScreen = ({headerTitle, title, message}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isDownloading = useSelector(selectIsDownloading);

  return (
    <Screen>
      <ScreenHeader hasBackButton title={headerTitle} />
      <ScreenScroll>
        <SyncNotice />
        {!isDownloading && (
          <EmptyPlaceholder
            icon={Trash}
            tone="neutral"
            title={title}
            message={message}
            action={{
              label: t('account.deleted.title'),
              variant: 'secondary',
              onPress: () => navigation.navigate('RecentlyDeleted'),
            }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
};

export default MissingRecordScreen;
