// The root route: providers of the signed-in pages, and the industry choice that precedes them.
import {DatesProvider} from '@mantine/dates';
import {selectAccount} from '@smetka/core/redux/selectors/recordSelectors';
import {lazy} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useRegisterSW} from 'virtual:pwa-register/react';
import FeedbackProvider from '../feedback/FeedbackProvider';
import AppLayout from './AppLayout';
import UpdateNotice from './UpdateNotice';
import 'dayjs/locale/ru';

const IndustryPage = lazy(() => import('../pages/auth/IndustryPage'));

const selectHasIndustry = state => Boolean(selectAccount(state)?.industry);

const AccountRoot = () => {
  const {i18n} = useTranslation();
  const hasIndustry = useSelector(selectHasIndustry);
  // The service worker precaches every chunk, so it is registered only after sign-in.
  const {
    needRefresh: [hasUpdate],
    updateServiceWorker,
  } = useRegisterSW();
  const notice = hasUpdate && <UpdateNotice onUpdate={updateServiceWorker} />;

  return (
    <DatesProvider
      settings={{locale: i18n.language, firstDayOfWeek: 1, weekendDays: []}}>
      <FeedbackProvider>
        {hasIndustry ? <AppLayout notice={notice} /> : <IndustryPage />}
      </FeedbackProvider>
    </DatesProvider>
  );
};

export default AccountRoot;
