import {Center} from '@mantine/core';
import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {selectSession} from '@smetka/core/redux/reducers/sessionSlice';
import {restoreSession} from '@smetka/core/redux/thunks/sessionThunks';
import {HardDrive} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';

const StartFailedPage = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const {errorCode} = useSelector(selectSession);
  return (
    <Center component="main" mih="100dvh">
      <EmptyPlaceholder
        icon={HardDrive}
        title={t('common.startFailedTitle')}
        message={getErrorText(errorCode)}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(restoreSession())}
      />
    </Center>
  );
};

export default StartFailedPage;
