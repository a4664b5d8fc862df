// What happens to a device and its account. Each action takes `(simulation, device, step)`.
import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';
import {pickItem} from './steps.js';

const CLOCK_SKEWS_MS = [0, MINUTE_MS, -MINUTE_MS, 365 * DAY_MS, -365 * DAY_MS];
const REQUEST_OUTCOMES = [
  'delivered',
  'requestLost',
  'responseLost',
  'responseDelayed',
  'timedOut',
  'duplicated',
];

export function completeSync({network}, device) {
  return network.completeSync(device);
}

export function disturbRequest({network}, device, {variant}) {
  return network.advanceRequest(device, pickItem(REQUEST_OUTCOMES, variant));
}

export function deliverDelayedRequest({network}, _device, {targetIndex}) {
  return network.deliverDelayedRequest(targetIndex);
}

export function restartApp(simulation, device) {
  return simulation.restartDevice(device);
}

export function killAppAfterWrites(_simulation, device, {variant}) {
  device.disk.powerOffAfter(1 + (variant % 4));
}

export function skewClock(_simulation, device, {variant}) {
  device.clockSkewMs = pickItem(CLOCK_SKEWS_MS, variant);
}

export function changePlan({account}, _device, {variant}) {
  return variant % 3 === 2 ? account.grantPro() : account.expirePro();
}
