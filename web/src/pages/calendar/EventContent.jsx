import {formatLocalTime} from '@smetka/core/hooks/calendar/useVisitFormat';
import {joinDetails} from '@smetka/domain/text';
import {Flag, ListChecks} from 'lucide-react';
import classes from './CalendarGrid.module.css';

/** The times come from `event` instead of its visit, so they follow a drag. */
const EventContent = ({event, isInRow}) => {
  const {order, client, visit, task} = event.extendedProps;
  if (!visit) {
    const Icon = task ? ListChecks : Flag;
    return (
      <div className={classes.line} title={event.title}>
        <Icon size={14} />
        <span className={classes.title}>{event.title}</span>
      </div>
    );
  }

  const startText = formatLocalTime(event.start);
  const hoursText = `${startText}–${formatLocalTime(event.end)}`;
  return isInRow ? (
    <div className={classes.line} title={`${hoursText} ${event.title}`}>
      <span className={classes.time}>{startText}</span>{' '}
      <span className={classes.title}>{event.title}</span>
    </div>
  ) : (
    <div className={classes.block} title={`${hoursText} ${event.title}`}>
      <div className={classes.time}>{hoursText}</div>
      <div className={classes.title}>{event.title}</div>
      <div className={classes.address}>
        {joinDetails([order.address, client?.name])}
      </div>
    </div>
  );
};

export default EventContent;
