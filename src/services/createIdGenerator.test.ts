import times from 'lodash/times';
import { version as getUuidVersion } from 'uuid';
import {
  createTestAdapters,
  ManualClock,
} from '../../dev/testing/createTestAdapters';
import { createIdGenerator } from './createIdGenerator';

/** Returns 600 ids of one millisecond, which overflows the counter, and 600 of the next. */
function createIds(): string[] {
  const clock = new ManualClock();
  const createId = createIdGenerator(clock, createTestAdapters().random);
  const firstIds = times(600, createId);
  clock.advance(1);
  return [...firstIds, ...times(600, createId)];
}

it('returns version 7 UUIDs', () => {
  expect(new Set(createIds().map(getUuidVersion))).toEqual(new Set([7]));
});

it('returns ascending ids', () => {
  const ids = createIds();
  expect(ids).toEqual([...ids].sort());
});

it('returns distinct ids on two devices with the same time', () => {
  expect(new Set([...createIds(), ...createIds()]).size).toBe(2400);
});
