// Runs a list of steps on three devices and the real server, then checks the result against the oracle.
import {discardFailedEntry} from '@smetka/core/redux/thunks/outboxThunks';
import {signIn} from '@smetka/core/redux/thunks/sessionThunks';
import {sortBy} from '@smetka/domain/collections';
import {DAY_MS} from '@smetka/domain/dates';
import {isPlanErrorCode} from '@smetka/domain/plan';
import {TABLE_NAMES} from '@smetka/domain/tables';
import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';
import {expect, vi} from 'vitest';
import {seedEntries} from '../../../server/dev/seedEntries.js';
import {
  buildInsert,
  getParentFields,
} from '../../../server/test/support/entries.js';
import {createTestAccount} from '../../../server/test/support/testAccount.js';
import {EditLog} from './EditLog.js';
import {ServerModel} from './ServerModel.js';
import {SimulatedNetwork} from './SimulatedNetwork.js';
import * as documentActions from './documentActions.js';
import {verifyDocuments} from './documentOracle.js';
import * as faultActions from './faultActions.js';
import {DEVICE_COUNT} from './steps.js';
import * as userActions from './userActions.js';

const ACTIONS = {...userActions, ...documentActions, ...faultActions};
// One record of every table. With the extra clients and orders, one slot of the free plan is left.
const INITIAL_TABLES = [
  ...Array(3).fill(['clients', 'orders']).flat(),
  ...Object.keys(SAMPLE_FIELDS),
];
// PostgreSQL's clock cannot be simulated. Staying ahead of it keeps real time out of every comparison.
const CLOCK_LEAD_MS = 7 * DAY_MS;
const MAX_ROUND_COUNT = 10;

const sortById = records => sortBy(records, record => record.id);

class Simulation {
  model = new ServerModel();
  editLog = new EditLog();
  network = new SimulatedNetwork((request, response) =>
    this.#recordSync(request, response),
  );
  devices = [];
  /** One line per entry that the server handled. */
  trace = [];
  #lastSerial = 0;

  constructor(server) {
    this.server = server;
  }

  takeSerial() {
    return ++this.#lastSerial;
  }

  createRecordId() {
    return `00000000-0000-7000-8000-${this.takeSerial().toString(16).padStart(12, '0')}`;
  }

  #recordSync(request, response) {
    const resultsById = new Map([
      ...response.acknowledged_ids.map(id => [id, 'acknowledged']),
      ...response.rejections.map(({id, code}) => [id, code]),
    ]);
    // The entries of a request with a stale fencing token have no result.
    for (const entry of request.entries.filter(({id}) => resultsById.has(id))) {
      const {id, table, op, payload} = entry;
      const result = resultsById.get(id);
      this.model.recordResult(entry, result === 'acknowledged');
      this.trace.push(
        `${table} ${op} ${result} ${table === 'accounts' ? '' : payload.id}`,
      );
    }
  }

  async createAccount() {
    this.account = await createTestAccount(this.server, {isPro: true});
    this.model.insertRow('accounts', {id: this.account.id}, 0);
    const lastIds = {};
    const inserts = INITIAL_TABLES.map(table => {
      lastIds[table] = this.createRecordId();
      return buildInsert(table, {
        id: lastIds[table],
        ...getParentFields(table, lastIds),
      });
    });
    await seedEntries(this.server, this.account.id, inserts);
    inserts.forEach(entry => this.model.applyEntry(entry));
  }

  async startDevices() {
    for (let index = 0; index < DEVICE_COUNT; index++) {
      const device = this.network.createDevice(this.server.url, this.account);
      this.devices.push(device);
      await device.restartApp();
      await this.network.runOnDevice(device, () =>
        device.dispatch(signIn(this.account.contact)),
      );
      await this.network.completeSync(device);
    }
  }

  async runStep(step) {
    const device = this.devices[step.deviceIndex];
    vi.setSystemTime(Date.now() + step.elapsedMs);
    await ACTIONS[step.action](this, device, step);
    if (device.disk.isPoweredOff) {
      await this.restartDevice(device);
    }
  }

  restartDevice(device) {
    this.network.abandonRequest(device);
    return this.network.runOnDevice(device, () => device.restartApp());
  }

  /** Dispatches `thunk`. A plan limit may refuse it, and the app may be killed once it is stored. */
  async runUserAction(device, thunk, intent) {
    const previousOutbox = device.outbox;
    try {
      await this.network.runOnDevice(device, () => device.dispatch(thunk));
    } catch (error) {
      if (isPlanErrorCode(error.code)) {
        expect(device.outbox).toBe(previousOutbox);
        return;
      }
      if (!device.disk.isPoweredOff) {
        throw error;
      }
      await this.restartDevice(device);
    }
    this.editLog.recordAction(intent, previousOutbox, device.outbox);
  }

  /** Ends all faults, and syncs every device until a whole round acknowledges nothing new. */
  async settleDevices() {
    this.devices.forEach(device => device.disk.powerOn());
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
      const previousCount = this.model.acknowledgedEntries.size;
      for (const device of this.devices) {
        await this.network.completeSync(device);
      }
      while (this.network.delayedRequests.length > 0) {
        await this.network.deliverDelayedRequest(0);
      }
      // The first round may only have delivered responses that were already in flight.
      if (round > 0 && this.model.acknowledgedEntries.size === previousCount) {
        return;
      }
    }
    throw new Error(
      `The devices still send new entries after ${MAX_ROUND_COUNT} rounds`,
    );
  }

  async verifyResult() {
    const {records} = await this.account.syncEntries();
    const indexByTable = listRecords =>
      Object.fromEntries(
        TABLE_NAMES.map(table => [table, sortById(listRecords(table))]),
      );
    const serverRecords = indexByTable(table => records[table] ?? []);

    this.editLog.verifyEdits(
      this.model,
      this.devices.map(device => device.outbox),
    );
    expect(serverRecords, 'The server differs from the model').toMatchObject(
      indexByTable(table => this.model.listRecords(table)),
    );
    serverRecords.orders.forEach(order =>
      verifyDocuments(order, [...this.model.acknowledgedEntries.values()]),
    );
    const receiptNotes = serverRecords.receipts.map(receipt => receipt.note);
    expect(receiptNotes, 'A receipt is doubled').toEqual([
      ...new Set(receiptNotes),
    ]);

    for (const device of this.devices) {
      for (const {id} of device.failedEntries) {
        await this.network.runOnDevice(device, () =>
          device.dispatch(discardFailedEntry(id)),
        );
      }
      const {replica} = device.state;
      await this.restartDevice(device);
      expect(device.state.replica, 'Storage differs from the store').toEqual(
        replica,
      );
      expect(
        indexByTable(table => device.listRecords(table)),
        'A device differs from the server',
      ).toEqual(serverRecords);
    }
  }
}

/** Rejects when a guarantee is broken. Otherwise it returns the trace. */
export async function runSimulation(server, steps) {
  // The timers never advance, so only a step can start a sync.
  vi.useFakeTimers({
    now: Date.now() + CLOCK_LEAD_MS,
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
    shouldClearNativeTimers: true,
  });
  const simulation = new Simulation(server);
  try {
    await simulation.createAccount();
    await simulation.startDevices();
    for (const step of steps) {
      await simulation.runStep(step);
    }
    await simulation.settleDevices();
    await simulation.verifyResult();
    return simulation.trace;
  } finally {
    await Promise.all(simulation.devices.map(device => device.stopApp()));
    vi.useRealTimers();
  }
}
