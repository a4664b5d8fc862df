import {FakePermission} from './FakePermission.js';

const CALENDAR_ID = 'calendar-1';

/** The app's dedicated calendar, with its contents in `events`. */
export class FakePhoneCalendar extends FakePermission {
  hasCalendar = false;
  events = [];
  addedEventCount = 0;

  openCalendar = async () => {
    this.assertPermission();
    this.hasCalendar = true;
    return CALENDAR_ID;
  };

  listEvents = async () => [...this.events];

  addEvent = async (_calendarId, event) => {
    this.addedEventCount += 1;
    this.events.push({...event, id: `event-${this.addedEventCount}`});
  };

  removeEvent = async eventId => {
    this.events = this.events.filter(({id}) => id !== eventId);
  };

  removeCalendar = async () => {
    this.assertPermission();
    this.hasCalendar = false;
    this.events = [];
  };

  assertPermission() {
    if (this.permissionStatus !== 'granted') {
      throw new Error(
        `permissionStatus must be granted, received ${this.permissionStatus}`,
      );
    }
  }
}
