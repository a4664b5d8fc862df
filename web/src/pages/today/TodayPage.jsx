// The first page: where to go today, what to do, and who owes money.
import {Button} from '@mantine/core';
import {useToday} from '@smetka/core/hooks/today/useToday';
import {CalendarCheck, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import {useEditor} from '../../hooks/useEditor';
import VisitModal from '../calendar/VisitModal';
import OrderModal from '../orders/OrderModal';
import DueTasksCard from './DueTasksCard';
import FirstStepsCard from './FirstStepsCard';
import MoneyTiles from './MoneyTiles';
import TodayNotices from './TodayNotices';
import UpcomingVisitsCard from './UpcomingVisitsCard';
import VisitRow from './VisitRow';
import classes from './today.module.css';

const TodayPage = () => {
  const {t} = useTranslation();
  const [editor, openEditor] = useEditor();
  const day = useToday({onCreateOrder: () => openEditor(OrderModal)});
  const placeholderPropsByState = {
    noOrders: {
      message: t('today.empty.noOrders'),
      actionLabel: t('today.empty.createOrder'),
      onAction: day.createOrder,
    },
    noPlans: {
      message: t('today.empty.noPlans'),
      actionLabel: t('today.empty.planVisit'),
      onAction: () => openEditor(VisitModal),
    },
  };

  return (
    <>
      <PageHeader
        title={t('common.today')}
        subtitle={day.subtitle}
        actions={
          <Button
            color="accent"
            leftSection={<Plus size={18} />}
            onClick={day.createOrder}>
            {t('orders.form.newTitle')}
          </Button>
        }
      />
      <TodayNotices approvalRows={day.approvalRows} />
      <div className={classes.columns}>
        <div className={classes.main}>
          {day.emptyState && (
            <Card>
              <EmptyPlaceholder
                icon={CalendarCheck}
                title={t('today.empty.title')}
                actionIcon={Plus}
                {...placeholderPropsByState[day.emptyState]}
              />
            </Card>
          )}
          {day.visitRows.length > 0 && (
            <Card isFlush title={t('visits.title')}>
              {day.visitRows.map(row => (
                <VisitRow
                  key={row.id}
                  row={row}
                  isCurrent={row.id === day.currentVisitId}
                  onOpenEditor={openEditor}
                />
              ))}
            </Card>
          )}
          {day.taskRows.length > 0 && (
            <DueTasksCard rows={day.taskRows} onOpenEditor={openEditor} />
          )}
        </div>
        <div className={classes.side}>
          {day.isMoneyShown && <MoneyTiles />}
          {day.upcomingRows.length > 0 && (
            <UpcomingVisitsCard rows={day.upcomingRows} />
          )}
          {!day.isDownloading && <FirstStepsCard onOpenEditor={openEditor} />}
        </div>
      </div>
      {editor}
    </>
  );
};

export default TodayPage;
