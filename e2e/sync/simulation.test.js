// SYNC_SEED_COUNT and SYNC_FIRST_SEED choose the seeds. A failure is shrunk to a short list of steps.
import {isPatchLogFull} from '@smetka/core/sync/recordStorage';
import {TABLES, TABLE_NAMES} from '@smetka/domain/tables';
import fc from 'fast-check';
import {beforeEach, expect, test, vi} from 'vitest';
import {runSimulation} from './simulation/Simulation.js';
import {EDITED_TABLES} from './simulation/fieldValues.js';
import {stepList} from './simulation/steps.js';
import {useSyncServer} from './support/devices.js';

const {SYNC_SEED_COUNT = 25, SYNC_FIRST_SEED = 1} = process.env;
const SEEDS = Array.from(
  {length: Number(SYNC_SEED_COUNT)},
  (_value, index) => Number(SYNC_FIRST_SEED) + index,
);
const SHRINK_TIME_LIMIT_MS = 30_000;
const MAX_PATCH_COUNT = 3;

vi.mock('@smetka/core/sync/recordStorage', {spy: true});

const server = useSyncServer({shouldValidateResponses: false});

// A seed is too short to fill the real log, and compaction must meet the same faults.
beforeEach(() => {
  isPatchLogFull.mockImplementation(
    ({firstPatchIndex, nextPatchIndex}) =>
      nextPatchIndex - firstPatchIndex > MAX_PATCH_COUNT,
  );
});

test('the simulation edits every table that a client can write', () => {
  expect(EDITED_TABLES).toEqual(
    TABLE_NAMES.filter(table => !TABLES[table].isPullOnly),
  );
});

test('the same steps give the same trace', async () => {
  const steps = fc
    .sample(stepList, {seed: 1, numRuns: 3, unbiased: true})
    .flat();

  const expectedTrace = await runSimulation(server, steps);

  expect(expectedTrace.length).toBeGreaterThan(50);
  expect(await runSimulation(server, steps)).toEqual(expectedTrace);
});

test.each(SEEDS)(
  'seed %i: devices converge, and no saved edit is lost or doubled',
  async seed => {
    const property = fc.asyncProperty(stepList, async steps => {
      await runSimulation(server, steps);
    });

    await fc.assert(property, {
      seed,
      numRuns: 1,
      unbiased: true,
      skipAllAfterTimeLimit: SHRINK_TIME_LIMIT_MS,
    });
  },
);
