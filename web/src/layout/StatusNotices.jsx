// Notices above every page: the first download, the connection and failed entries.
import {Anchor, Box, Progress} from '@mantine/core';
import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {selectDownloadProgress} from '@smetka/core/redux/reducers/replicaSlice';
import {
  selectIsOffline,
  selectSyncState,
} from '@smetka/core/redux/reducers/syncSlice';
import {selectFailedEntries} from '@smetka/core/redux/selectors/outboxSelectors';
import {CloudAlert, CloudDownload, CloudOff} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Link, useMatch} from 'react-router';
import Notice from '../components/Notice';

const StatusNotices = () => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const percent = Math.floor(useSelector(selectDownloadProgress) * 100);
  const isOffline = useSelector(selectIsOffline);
  const {errorCode} = useSelector(selectSyncState);
  const failedCount = useSelector(selectFailedEntries).length;
  const isSyncPage = useMatch('/sync');
  if (isSyncPage) {
    return null;
  }

  const detailsLink = (
    <Anchor component={Link} to="/sync" inherit c="inherit" underline="always">
      {t('web.sync.details')}
    </Anchor>
  );
  return (
    <>
      {percent < 100 && (
        <Notice
          tone="info"
          icon={CloudDownload}
          action={
            <Progress
              value={percent}
              color="info"
              bg="var(--color-surface)"
              flex="1 1 10rem"
              aria-label={t('common.loading')}
            />
          }>
          {t('web.sync.downloading', {percent})}
        </Notice>
      )}
      {isOffline && <Notice icon={CloudOff}>{t('web.sync.offline')}</Notice>}
      {errorCode && !isOffline && (
        <Notice tone="warning" icon={CloudAlert} action={detailsLink}>
          {t('web.sync.interrupted', {reason: getErrorText(errorCode)})}
        </Notice>
      )}
      {failedCount > 0 && (
        <Box hiddenFrom="md">
          <Notice tone="danger" icon={CloudAlert} action={detailsLink}>
            {t('web.sync.failed', {entryCount: failedCount})}
          </Notice>
        </Box>
      )}
    </>
  );
};

export default StatusNotices;
