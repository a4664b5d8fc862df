import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {removeLogo, saveLogo} from '../../redux/thunks/logoThunks.js';
import {getDeleteQuestion} from '../questions.js';
import {useAdapters} from '../useAdapters.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useFeedback} from '../useFeedback.js';
import {usePlan} from '../usePlan.js';
import {useLogoUri} from './useLogoUri.js';

/** Both actions need a connection and apply at once, independently of the form around them. */
export function useLogoEditor() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {pickers} = useAdapters();
  const {confirmAction, showMessage} = useFeedback();
  const {checkPro} = usePlan();
  const uri = useLogoUri();
  const hasLogo = useSelector(state =>
    Boolean(selectAccount(state)?.logo_path),
  );

  const [pickLogo, isUploading] = useAsyncAction(async () => {
    const pickedFile = checkPro() && (await pickers.pickFile({kind: 'image'}));
    if (pickedFile) {
      await dispatch(saveLogo(pickedFile));
      showMessage({text: t('documents.logo.saved')});
    }
  });

  const [deleteLogo, isDeleting] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction(
      getDeleteQuestion(t, {
        title: t('documents.logo.removeQuestion'),
      }),
    );
    if (isConfirmed) {
      await dispatch(removeLogo());
    }
  });

  return {
    uri,
    hasLogo,
    pickLabel: t(hasLogo ? 'documents.logo.replace' : 'documents.logo.add'),
    pickLogo,
    isUploading,
    deleteLogo,
    isDeleting,
  };
}
