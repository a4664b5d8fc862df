import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {signOut} from '../../redux/thunks/sessionThunks.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useFeedback} from '../useFeedback.js';
import {useFlushUnsent} from './useFlushUnsent.js';

/** Returns `[requestSignOut, isRunning]`. Signing out erases unsent data, so the question states how much there is. */
export function useSignOut() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {confirmAction} = useFeedback();
  const flushUnsent = useFlushUnsent();

  return useAsyncAction(async () => {
    const unsent = await flushUnsent();
    const question = unsent
      ? {
          title: t('account.signOut.unsentTitle'),
          message: t('account.signOut.unsentMessage', {unsent}),
          confirmLabel: t('account.signOut.unsentConfirm'),
          isDestructive: true,
        }
      : {
          title: t('account.signOut.title'),
          message: t('account.signOut.message'),
          confirmLabel: t('account.signOut.action'),
        };
    if (
      await confirmAction({...question, cancelLabel: t('account.signOut.stay')})
    ) {
      await dispatch(signOut());
    }
  });
}
