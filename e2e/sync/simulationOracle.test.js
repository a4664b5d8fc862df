// Shows that the simulation can fail: each test breaks one function, in this file only.
import {resolveBatch} from '@smetka/core/sync/outbox';
import {mergeUpdate} from '@smetka/domain/documents/documentMerge';
import {mergeFields} from '@smetka/domain/fieldMerge';
import fc from 'fast-check';
import {afterEach, expect, test, vi} from 'vitest';
import {buildPatch} from '@smetka/core/sync/patches';
import {runSimulation} from './simulation/Simulation.js';
import {stepList} from './simulation/steps.js';
import {useSyncServer} from './support/devices.js';

vi.mock('@smetka/core/sync/patches', {spy: true});
vi.mock('@smetka/core/sync/outbox', {spy: true});
vi.mock('@smetka/domain/documents/documentMerge', {spy: true});
vi.mock('@smetka/domain/fieldMerge', {spy: true});

const server = useSyncServer({shouldValidateResponses: false});

afterEach(() => vi.resetAllMocks());

async function runSimulations() {
  for (const steps of fc.sample(stepList, {
    seed: 1,
    numRuns: 40,
    unbiased: true,
  })) {
    await runSimulation(server, steps);
  }
}

test('the simulation detects a merge in which the last arrival wins', async () => {
  const actual = await vi.importActual('@smetka/domain/fieldMerge');
  mergeFields.mockImplementation((record, fields, timestamp) => ({
    ...actual.mergeFields(record, fields, timestamp),
    ...fields,
  }));

  await expect(runSimulations()).rejects.toThrow(
    'The server differs from the model',
  );
});

test('the simulation detects a server that replaces a list of documents', async () => {
  mergeUpdate.mockImplementation(mergeFields);

  await expect(runSimulations()).rejects.toThrow('A document is lost');
});

test('the simulation detects a client that drops rejected entries', async () => {
  resolveBatch.mockImplementation((_outbox, batch) => ({
    removedIds: batch.map(entry => entry.id),
  }));

  await expect(runSimulations()).rejects.toThrow('A saved edit was lost');
});

test('the simulation detects a client that ignores deletions', async () => {
  const actual = await vi.importActual('@smetka/core/sync/patches');
  buildPatch.mockImplementation((buckets, page) =>
    actual.buildPatch(buckets, {...page, deleted_ids: {}}),
  );

  await expect(runSimulations()).rejects.toThrow(
    'A device differs from the server',
  );
});
