import {useDocumentTitle} from '@mantine/hooks';
import {useTranslation} from 'react-i18next';
import Logo from '../../components/Logo';
import classes from './AuthLayout.module.css';

const AuthLayout = ({title, subtitle, details, children}) => {
  const {t} = useTranslation();
  useDocumentTitle(t('common.appName'));
  return (
    <div className={classes.layout}>
      <header className={classes.header}>
        <Logo />
        <div className={classes.introduction}>
          <h1 className={classes.title}>{title}</h1>
          <p className={classes.subtitle}>{subtitle}</p>
          {details}
        </div>
      </header>
      <main className={classes.content}>{children}</main>
    </div>
  );
};

export default AuthLayout;
