import {FakeEmitter} from './FakeEmitter.js';
import {FakePermission} from './FakePermission.js';

/** Records scheduled notifications in `scheduled` and never displays them. */
export class FakeNotifications extends FakePermission {
  scheduled = [];
  allowsExactAlarms = true;
  settingsOpenCount = 0;
  pendingPress = null;
  pressEmitter = new FakeEmitter();

  canScheduleExactly = async () => this.allowsExactAlarms;

  listScheduled = async () => [...this.scheduled];

  scheduleNotification = async notification => {
    if (notification.timestamp <= Date.now()) {
      throw new RangeError(
        `timestamp must be in the future, received ${notification.timestamp}`,
      );
    }
    this.scheduled = this.scheduled
      .filter(({id}) => id !== notification.id)
      .concat(notification)
      .sort((left, right) => left.timestamp - right.timestamp);
  };

  cancelScheduled = async ids => {
    this.scheduled = this.scheduled.filter(({id}) => !ids.includes(id));
  };

  clearNotifications = async () => {
    this.scheduled = [];
  };

  openSettings = async () => {
    this.settingsOpenCount += 1;
  };

  openAlarmSettings = this.openSettings;

  addPressListener = listener => {
    if (this.pendingPress) {
      listener(this.pendingPress);
      this.pendingPress = null;
    }
    return this.pressEmitter.addListener(listener);
  };

  /** Simulates a press. Without a listener, it is held as after a cold start. */
  pressNotification = ({orderId = null}) => {
    if (this.pressEmitter.listeners.size === 0) {
      this.pendingPress = {orderId};
    }
    this.pressEmitter.emitEvent({orderId});
  };
}
