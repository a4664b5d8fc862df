// Navigation on a narrow screen: the first sections as tabs, and the whole sidebar in a drawer.
import {Box, Drawer, UnstyledButton} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {Menu} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {NavLink} from 'react-router';
import classes from './BottomBar.module.css';
import Sidebar from './Sidebar';
import {NAVIGATION_ITEMS} from './navigationItems';

const TAB_ITEMS = NAVIGATION_ITEMS.slice(0, 4);

const BottomBar = () => {
  const {t} = useTranslation();
  const [isMenuOpen, {open: openMenu, close: closeMenu}] = useDisclosure();
  return (
    <Box
      component="nav"
      hiddenFrom="md"
      className={classes.bar}
      aria-label={t('web.navigation.tabsLabel')}>
      {TAB_ITEMS.map(({to, icon: Icon, labelKey}) => (
        <NavLink key={to} to={to} className={classes.tab}>
          <Icon size={22} />
          {t(labelKey)}
        </NavLink>
      ))}
      <UnstyledButton
        className={classes.tab}
        aria-haspopup="dialog"
        onClick={openMenu}>
        <Menu size={22} />
        {t('common.more')}
      </UnstyledButton>
      <Drawer.Root
        opened={isMenuOpen}
        onClose={closeMenu}
        position="right"
        size={272}>
        <Drawer.Overlay />
        <Drawer.Content aria-label={t('web.navigation.label')}>
          <Sidebar
            onNavigate={closeMenu}
            closeButton={
              <Drawer.CloseButton
                size="xl"
                iconSize={22}
                aria-label={t('common.close')}
              />
            }
          />
        </Drawer.Content>
      </Drawer.Root>
    </Box>
  );
};

export default BottomBar;
