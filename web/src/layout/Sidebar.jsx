import {useTranslation} from 'react-i18next';
import {NavLink} from 'react-router';
import Logo from '../components/Logo';
import classes from './Sidebar.module.css';
import {NAVIGATION_ITEMS} from './navigationItems';
import {useAccountItems} from './useAccountItems';

const Sidebar = ({onNavigate, closeButton}) => {
  const {t} = useTranslation();
  const accountItems = useAccountItems();

  const renderItem = ({
    to,
    icon: Icon,
    labelKey,
    label = t(labelKey),
    isHighlighted,
  }) => (
    <NavLink
      key={to}
      to={to}
      className={classes.link}
      data-highlighted={isHighlighted}
      onClick={onNavigate}>
      <Icon size={20} />
      <span className={classes.label}>{label}</span>
    </NavLink>
  );

  return (
    <nav className={classes.sidebar} aria-label={t('web.navigation.label')}>
      <div className={classes.header}>
        <Logo />
        {closeButton}
      </div>
      {NAVIGATION_ITEMS.map(renderItem)}
      <div className={classes.spacer} />
      {accountItems.map(renderItem)}
    </nav>
  );
};

export default Sidebar;
