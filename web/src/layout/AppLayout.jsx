import {Box} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Outlet, ScrollRestoration, useNavigation} from 'react-router';
import classes from './AppLayout.module.css';
import BottomBar from './BottomBar';
import Sidebar from './Sidebar';
import SyncNotice from './SyncNotice';

// A change of filters or sections in the query string keeps the scroll position.
const getScrollKey = ({pathname}) => pathname;

const AppLayout = ({notice}) => {
  const {t} = useTranslation();
  const isLoadingPage = useNavigation().state === 'loading';
  return (
    <div className={classes.layout}>
      <a href="#content" className={classes.skipLink}>
        {t('web.navigation.skip')}
      </a>
      <Box visibleFrom="md" className={classes.sidebar}>
        <Sidebar />
      </Box>
      <main id="content" className={classes.content} aria-busy={isLoadingPage}>
        {notice}
        <SyncNotice />
        <Outlet />
      </main>
      <BottomBar />
      <ScrollRestoration getKey={getScrollKey} />
    </div>
  );
};

export default AppLayout;
