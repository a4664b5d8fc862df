import {useNavigation} from '@react-navigation/native';
import {splitOrderVisits} from '@smetka/core/hooks/calendar/calendarItems';
import {getVisitRows} from '@smetka/core/redux/selectors/visitSelectors';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder} from '~components/Common';
import buildRecordRows from '~components/Layout/buildRecordRows';
import OrderVisitRow from './OrderVisitRow';

function buildRows(group) {
  const {upcomingRows, pastRows} = splitOrderVisits(group);
  return buildRecordRows([
    ...upcomingRows,
    ...pastRows.map(row => ({...row, isPast: true})),
  ]);
}

/** The order card's list of visits. */
const useVisitsSection = (group, {isOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  const renderRow = ({type, record, isFirst, isLast}) =>
    type === 'empty' ? (
      <EmptyPlaceholder
        icon={CalendarPlus}
        title={t('visits.empty.title')}
        message={t('visits.empty.message')}
      />
    ) : (
      <OrderVisitRow
        visit={record.visit}
        isPast={record.isPast}
        isFirst={isFirst}
        isLast={isLast}
      />
    );

  return {
    key: 'visits',
    label: t('visits.title'),
    count: getVisitRows(group).length,
    rows: isOpen ? buildRows(group) : [],
    renderRow,
    action: {
      label: t('visits.add'),
      icon: Plus,
      onPress: () =>
        navigation.navigate('VisitEdit', {orderId: group.order.id}),
    },
  };
};

export default useVisitsSection;
