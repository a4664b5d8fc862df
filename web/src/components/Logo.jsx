import {useTranslation} from 'react-i18next';
import logoUrl from '../../../assets/logo-mark.svg';
import classes from './Logo.module.css';

const Logo = () => {
  const {t} = useTranslation();
  return (
    <div className={classes.logo}>
      <img src={logoUrl} alt="" width={32} height={32} />
      {t('common.appName')}
    </div>
  );
};

export default Logo;
