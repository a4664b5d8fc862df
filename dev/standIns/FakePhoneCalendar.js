import {FakePermission} from './FakePermission.js';

/** The app's dedicated calendar, with its contents in `events`. */
export class FakePhoneCalendar extends FakePermission {
  hasCalendar = false;
  events = [];
  addedEventCount = 0;

  listEvents = async () => {
    this.assertPermission();
    return [...this.events];
  };

  addEvents = async events => {
    this.assertPermission();
    this.hasCalendar = true;
    for (const event of events) {
      this.addedEventCount += 1;
      this.events.push({...event, id: `event-${this.addedEventCount}`});
    }
  };

  removeEvents = async eventIds => {
    this.assertPermission();
    this.events = this.events.filter(({id}) => !eventIds.includes(id));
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
