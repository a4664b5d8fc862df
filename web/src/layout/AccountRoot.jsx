// The root route: providers of the signed-in pages, and the industry choice that precedes them.
import {DatesProvider} from '@mantine/dates';
import {selectAccount} from '@smetka/core/redux/selectors/recordSelectors';
import {lazy} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FeedbackProvider from '../feedback/FeedbackProvider';
import AppLayout from './AppLayout';
import 'dayjs/locale/ru';

const IndustryPage = lazy(() => import('../pages/auth/IndustryPage'));

const selectHasIndustry = state => Boolean(selectAccount(state)?.industry);

const AccountRoot = () => {
  const {i18n} = useTranslation();
  const hasIndustry = useSelector(selectHasIndustry);
  return (
    <DatesProvider
      settings={{locale: i18n.language, firstDayOfWeek: 1, weekendDays: []}}>
      <FeedbackProvider>
        {hasIndustry ? <AppLayout /> : <IndustryPage />}
      </FeedbackProvider>
    </DatesProvider>
  );
};

export default AccountRoot;
