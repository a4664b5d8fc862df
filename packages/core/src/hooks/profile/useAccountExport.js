import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectAccountId} from '../../redux/reducers/sessionSlice.js';
import {selectToday} from '../../redux/reducers/todaySlice.js';
import {downloadAccountExport} from '../../services/accountService.js';
import {useAdapters} from '../useAdapters.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useCallService} from '../useCallService.js';
import {useFeedback} from '../useFeedback.js';
import {useFlushUnsent} from './useFlushUnsent.js';

/** `exportAccount` opens the share sheet with the server's archive on a phone, and downloads it in a browser. */
export function useAccountExport() {
  const {t} = useTranslation();
  const {files, sharing} = useAdapters();
  const {confirmAction} = useFeedback();
  const callService = useCallService();
  const flushUnsent = useFlushUnsent();
  const today = useSelector(selectToday);
  const accountId = useSelector(selectAccountId);
  const hasArchiveRef = useRef(false);
  const path = `${accountId}/exports/account.zip`;

  // The archive holds every photo. A browser can still be reading it when shareFile resolves, so it is removed on unmount.
  useEffect(
    () => () => {
      if (hasArchiveRef.current) {
        files.removeFile(path);
      }
    },
    [files, path],
  );

  const [exportAccount, isExporting] = useAsyncAction(async () => {
    const unsent = await flushUnsent();
    const isConfirmed =
      !unsent ||
      (await confirmAction({
        title: t('account.export.incompleteTitle'),
        message: t('account.export.incompleteMessage', {unsent}),
        confirmLabel: t('account.export.confirm'),
      }));
    if (isConfirmed) {
      await callService(downloadAccountExport, path);
      hasArchiveRef.current = true;
      await sharing.shareFile({
        path,
        fileName: `smetka-${today}.zip`,
        mimeType: 'application/zip',
      });
    }
  });

  return {
    exportAccount,
    isExporting,
    hint: t(isExporting ? 'account.export.progress' : 'account.export.hint'),
  };
}
