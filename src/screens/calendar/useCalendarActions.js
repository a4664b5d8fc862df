import {useNavigation} from '@react-navigation/native';

/** What a press on a page of `pager` can do. */
const useCalendarActions = ({view, selectDate}, {guardPress}) => {
  const navigation = useNavigation();
  return {
    selectDate: guardPress(date => selectDate(date)),
    openDay: guardPress(date => selectDate(date, 'day')),
    addVisit: guardPress(startsAt =>
      navigation.navigate('VisitEdit', {startsAt}),
    ),
    openVisit: guardPress(visit =>
      navigation.navigate('VisitEdit', {
        orderId: visit.order_id,
        visitId: visit.id,
        hasDragHint: view !== 'month',
      }),
    ),
    openDueItem: guardPress(({order, task}) =>
      navigation.navigate('Order', {
        orderId: order.id,
        section: task ? 'tasks' : undefined,
      }),
    ),
  };
};

export default useCalendarActions;
