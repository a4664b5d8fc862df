// The first tab: where to go today, what to do, and who owes money.
import {useToday} from '@smetka/core/hooks/today/useToday';
import {Screen, ScreenScroll} from '~components/Layout';
import CompletedVisits from './CompletedVisits';
import DueTasks from './DueTasks';
import FirstSteps from './FirstSteps';
import MoneyTiles from './MoneyTiles';
import TodayHeader from './TodayHeader';
import TodayNotices from './TodayNotices';
import TodayPlaceholder from './TodayPlaceholder';
import UpcomingVisits from './UpcomingVisits';
import VisitCard from './VisitCard';

const isCompleted = row => row.group.order.status === 'completed';

const TodayScreen = ({navigation}) => {
  const day = useToday({onCreateOrder: () => navigation.navigate('OrderEdit')});
  const openRows = day.visitRows.filter(row => !isCompleted(row));
  const completedRows = day.visitRows.filter(isCompleted);
  return (
    <Screen>
      <TodayHeader subtitle={day.subtitle} onCreateOrder={day.createOrder} />
      <ScreenScroll testID="today">
        <TodayNotices approvalRows={day.approvalRows} />
        {day.emptyState && (
          <TodayPlaceholder
            emptyState={day.emptyState}
            onCreateOrder={day.createOrder}
          />
        )}
        {openRows.map(row => (
          <VisitCard
            key={row.id}
            row={row}
            isCurrent={row.id === day.currentVisitId}
          />
        ))}
        {day.taskRows.length > 0 && <DueTasks rows={day.taskRows} />}
        {day.isMoneyShown && <MoneyTiles />}
        {!day.currentVisitId && day.upcomingRows.length > 0 && (
          <UpcomingVisits rows={day.upcomingRows} />
        )}
        {completedRows.length > 0 && <CompletedVisits rows={completedRows} />}
        {!day.isDownloading && <FirstSteps />}
      </ScreenScroll>
    </Screen>
  );
};

export default TodayScreen;
