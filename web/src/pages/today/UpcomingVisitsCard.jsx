import {Anchor} from '@mantine/core';
import {useVisitFormat} from '@smetka/core/hooks/calendar/useVisitFormat';
import {CalendarClock} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';

const UpcomingVisitsCard = ({rows}) => {
  const {t} = useTranslation();
  const {formatDayAndHours} = useVisitFormat();
  return (
    <Card
      isFlush
      title={t('today.upcoming')}
      action={
        <Anchor component={Link} to="/calendar" size="sm" fw={600} c="warning">
          {t('common.all')}
        </Anchor>
      }>
      {rows.map(({id, visit, group: {order}}) => (
        <ListRow
          key={id}
          icon={CalendarClock}
          tone="info"
          title={order.title}
          subtitle={formatDayAndHours(visit)}
          to={`/orders/${order.id}`}
        />
      ))}
    </Card>
  );
};

export default UpcomingVisitsCard;
