// The random input of a simulation. A step names its target by index, so any step is valid in any state.
import fc from 'fast-check';

export const DEVICE_COUNT = 3;

/** Relative frequencies. Each key is a function of userActions.js, documentActions.js or faultActions.js. */
const ACTION_WEIGHTS = {
  insertRecord: 14,
  insertOrderWithChildren: 5,
  updateRecord: 18,
  deleteRecord: 7,
  correctFailure: 3,
  retryFailure: 2,
  discardFailure: 2,
  moveFailure: 3,
  restoreDeletion: 2,
  createLink: 2,
  revokeLink: 1,
  issueInvoice: 3,
  issueCertificate: 2,
  deleteDocument: 2,
  signAgreement: 4,
  completeSync: 7,
  disturbRequest: 12,
  deliverDelayedRequest: 3,
  restartApp: 1,
  killAppAfterWrites: 3,
  skewClock: 2,
  changePlan: 2,
};

const step = fc.record(
  {
    action: fc.constantFrom(
      ...Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
        Array(weight).fill(name),
      ),
    ),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    elapsedMs: fc.constantFrom(1000, 0, 1, 20_000),
    tableIndex: fc.nat(999),
    targetIndex: fc.nat(999),
    variant: fc.nat(9999),
  },
  {noNullPrototype: true},
);

export const stepList = fc.array(step, {maxLength: 120, size: 'max'});

/** Returns the element of `items` at `index` modulo their count, or undefined when there is none. */
export const pickItem = (items, index) => items[index % items.length];
