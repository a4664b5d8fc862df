import {describe, expect, test} from 'vitest';
import {
  buildStatusFields,
  canArchiveClient,
  canArchiveOrder,
  isActiveOrder,
} from '../src/orderStatus.js';
import {buildOrder} from './builders.js';

describe.each(['new', 'scheduled', 'in_progress'])('status %s', status => {
  test('is active', () => {
    expect(isActiveOrder(buildOrder({status}))).toBe(true);
  });

  test('cannot be archived', () => {
    expect(canArchiveOrder(buildOrder({status}))).toBe(false);
  });

  test('prevents archiving the client', () => {
    expect(
      canArchiveClient([
        buildOrder({status: 'completed'}),
        buildOrder({status}),
      ]),
    ).toBe(false);
  });

  test('unarchives the order when it is set', () => {
    expect(buildStatusFields(status)).toEqual({status, archived: false});
  });
});

describe.each(['completed', 'cancelled'])('status %s', status => {
  test('is not active', () => {
    expect(isActiveOrder(buildOrder({status}))).toBe(false);
  });

  test('can be archived', () => {
    expect(canArchiveOrder(buildOrder({status}))).toBe(true);
  });

  test('allows archiving the client', () => {
    expect(canArchiveClient([buildOrder({status})])).toBe(true);
  });

  test('does not change the archived flag when it is set', () => {
    expect(buildStatusFields(status)).toEqual({status});
  });
});
