import FullCalendar from '@fullcalendar/react';
import dayGridPlugin from '@fullcalendar/react/daygrid';
import interactionPlugin from '@fullcalendar/react/interaction';
import englishLocale from '@fullcalendar/react/locales/en-gb';
import russianLocale from '@fullcalendar/react/locales/ru';
import '@fullcalendar/react/skeleton.css';
import classicThemePlugin from '@fullcalendar/react/themes/classic';
import '@fullcalendar/react/themes/classic/theme.css';
import timeGridPlugin from '@fullcalendar/react/timegrid';
import {useRescheduleVisit} from '@smetka/core/hooks/calendar/useRescheduleVisit';
import {
  formatLocalTime,
  useVisitFormat,
} from '@smetka/core/hooks/calendar/useVisitFormat';
import {MINUTE_MS, getLocalDate} from '@smetka/domain/dates';
import {VISIT_STEP_MINUTES, getDefaultVisitStart} from '@smetka/domain/visits';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import classes from './CalendarGrid.module.css';
import EventContent from './EventContent';
import './palette.css';
import {useCalendarEvents} from './useCalendarEvents';

const VIEW_TYPES = {
  month: 'dayGridMonth',
  week: 'timeGridWeek',
  day: 'timeGridDay',
};
const LOCALES = {ru: russianLocale, en: englishLocale};

const isTimed = ({allDay}) => !allDay;

const renderDayNumber = ({date, isToday}) => (
  <span className={classes.dayNumber} data-today={isToday || undefined}>
    {date.getDate()}
  </span>
);

const OPTIONS = {
  plugins: [
    dayGridPlugin,
    timeGridPlugin,
    interactionPlugin,
    classicThemePlugin,
  ],
  height: '100%',
  borderless: true,
  headerToolbar: false,
  firstDay: 1,
  fixedWeekCount: false,
  navLinks: true,
  nowIndicator: true,
  scrollTime: '08:00',
  scrollTimeReset: false,
  snapDuration: {minutes: VISIT_STEP_MINUTES},
  slotMinHeight: 26,
  slotEventOverlap: false,
  eventDisplay: 'block',
  eventOrder: 'allDay,start,-duration,title',
  eventInteractive: true,
  eventMinHeight: 24,
  eventShortHeight: 40,
  longPressDelay: 300,
  selectMinDistance: 8,
  views: {
    dayGrid: {dayMaxEvents: true},
    // A visit always has hours, so the all-day row accepts no drop and no selection.
    timeGrid: {dayMaxEvents: 2, selectable: true, selectAllow: isTimed},
  },
  eventClass: classes.event,
  dayCellClass: ({isOther}) => isOther && classes.otherMonthDay,
  dayHeaderInnerClass: classes.dayHeader,
  slotHeaderInnerClass: classes.axisLabel,
  allDayHeaderInnerClass: classes.axisLabel,
  slotHeaderContent: ({date}) => formatLocalTime(date),
  dayCellTopContent: cell =>
    cell.view.type === VIEW_TYPES.month && renderDayNumber(cell),
  eventContent: ({event, view, isShort}) => (
    <EventContent
      event={event}
      isInRow={isShort || view.type === VIEW_TYPES.month}
    />
  ),
};

/** `onEditVisit` receives the props of VisitModal. */
const CalendarGrid = ({calendar: {view, date, selectDate}, onEditVisit}) => {
  const {t, i18n} = useTranslation();
  const navigate = useNavigate();
  const {formatWeekday} = useVisitFormat();
  const rescheduleVisit = useRescheduleVisit();
  const events = useCalendarEvents(view, date);
  const calendarRef = useRef(null);

  useEffect(() => {
    calendarRef.current.getApi().gotoDate(date);
  }, [date]);

  const handleEventClick = ({event}) => {
    const {order, visit, task} = event.extendedProps;
    if (visit) {
      onEditVisit({orderId: order.id, visitId: visit.id});
    } else {
      navigate(`/orders/${order.id}${task ? '?section=tasks' : ''}`);
    }
  };

  const handleEventChange = async ({event, revert}) => {
    const times = {
      starts_at: event.start.toISOString(),
      ends_at: event.end.toISOString(),
    };
    if (!(await rescheduleVisit(event.extendedProps.visit, times))) {
      revert();
    }
  };

  const handleDateClick = slot =>
    onEditVisit({
      startsAt: slot.allDay
        ? getDefaultVisitStart(getLocalDate(slot.date))
        : slot.date.toISOString(),
    });

  const handleSelect = ({start, end}) => {
    calendarRef.current.getApi().unselect();
    onEditVisit({
      startsAt: start.toISOString(),
      minuteCount: (end - start) / MINUTE_MS,
    });
  };

  const renderDayHeader = header => (
    <>
      {formatWeekday(getLocalDate(header.date))}{' '}
      {(view !== 'month' || header.inPopover) && renderDayNumber(header)}
    </>
  );

  return (
    <div className={classes.frame}>
      <div className={classes.viewport}>
        <FullCalendar
          key={view}
          ref={calendarRef}
          {...OPTIONS}
          initialView={VIEW_TYPES[view]}
          initialDate={date}
          locale={LOCALES[i18n.language]}
          allDayText={t('calendar.allDay')}
          events={events}
          dayHeaderContent={renderDayHeader}
          eventAllow={span => view === 'month' || isTimed(span)}
          eventClick={handleEventClick}
          eventChange={handleEventChange}
          dateClick={handleDateClick}
          select={handleSelect}
          navLinkDayClick={day => {
            selectDate(getLocalDate(day), 'day');
          }}
        />
      </div>
    </div>
  );
};

export default CalendarGrid;
