import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {selectSession} from '@smetka/core/redux/reducers/sessionSlice';
import {restoreSession} from '@smetka/core/redux/thunks/sessionThunks';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import FailureLayout from './FailureLayout';

const StartFailedScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const {errorCode} = useSelector(selectSession);
  return (
    <FailureLayout
      title={t('common.startFailedTitle')}
      message={getErrorText(errorCode)}
      action={{
        label: t('common.retry'),
        onPress: () => dispatch(restoreSession()),
      }}
    />
  );
};

export default StartFailedScreen;
