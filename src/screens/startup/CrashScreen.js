import {useTranslation} from 'react-i18next';
import FailureLayout from './FailureLayout';

const CrashScreen = ({onRestart}) => {
  const {t} = useTranslation();
  return (
    <FailureLayout
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{label: t('common.crash.action'), onPress: onRestart}}
    />
  );
};

export default CrashScreen;
