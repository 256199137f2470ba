import { HOUR, MINUTE, SECOND } from '@askyonder/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocation } from '../../src/device/location';
import { createLocationWatch } from '../../src/device/locationWatch';

const NOTICE = { title: 'Arrival alerts', body: 'On' };
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function phoneWith(permission) {
  const watches = new Map();
  let nextId = 0;
  let onAppState;
  const geolocation = {
    setRNConfiguration: vi.fn(),
    watchPosition: onPosition => watches.set(++nextId, onPosition) && nextId,
    clearWatch: id => watches.delete(id),
  };
  const appState = {
    currentState: 'active',
    addEventListener: (_, listener) => (onAppState = listener),
  };
  const gate = {
    checkPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
  };
  const service = { start: vi.fn(async () => true), stop: vi.fn() };

  return {
    location: createLocation(createLocationWatch(geolocation, appState, gate), gate, service),
    geolocation,
    service,
    watches,
    async report(accuracy: number, { ageMs = 0, mocked = false } = {}) {
      await pass();
      const coords = { latitude: -34.9, longitude: -56.2, accuracy };
      watches.forEach(onPosition => onPosition({ coords, timestamp: Date.now() - ageMs, mocked }));
      await pass();
    },
    async become(state: string) {
      appState.currentState = state;
      onAppState(state);
      await pass();
    },
  };
}

test('a read passes over cached, invalid and rough readings, then ends its watch', async () => {
  const phone = phoneWith('granted');
  const reading = phone.location.read();
  await phone.report(5, { ageMs: 3 * HOUR });
  await phone.report(-1);
  await phone.report(900);
  await phone.report(20, { mocked: true });

  expect(await reading).toEqual({
    lat: -34.9,
    lon: -56.2,
    accuracyM: 20,
    takenAt: Date.now(),
    mocked: true,
  });
  expect(phone.watches.size).toBe(0);
});

test('a read settles for the best rough reading when no precise one comes', async () => {
  const phone = phoneWith('granted');
  const reading = phone.location.read();
  for (const accuracy of [900, 300, 600]) await phone.report(accuracy);
  await pass(MINUTE);
  expect((await reading).accuracyM).toBe(300);
});

test('a read does not wait for precision that the user has withheld', async () => {
  const phone = phoneWith('approximate');
  const reading = phone.location.read();
  await phone.report(2000);
  expect((await reading).accuracyM).toBe(2000);
});

test('a read fails with no reading, and without permission', async () => {
  const silent = phoneWith('granted')
    .location.read()
    .catch(error => error.message);
  await pass(MINUTE);
  expect(await silent).toBe('No location came in time');
  await expect(phoneWith('denied').location.read()).rejects.toThrow('not allowed');
});

test('a read shares a running watch and leaves it running', async () => {
  const phone = phoneWith('granted');
  phone.location.watch(vi.fn());
  await phone.report(20);
  expect((await phone.location.read()).accuracyM).toBe(20);
  await pass();
  expect([...phone.watches.keys()]).toEqual([1]);
});

test('a watcher is spared a reading every second', async () => {
  const phone = phoneWith('granted');
  const onReading = vi.fn();
  phone.location.watch(onReading);
  for (let second = 0; second < 9; second++) {
    await phone.report(20);
    await pass(SECOND);
  }
  expect(onReading).toHaveBeenCalledTimes(3);
});

test('a watch begun without permission starts once it is granted', async () => {
  const phone = phoneWith('undecided');
  phone.location.watch(vi.fn());
  await pass();
  expect(phone.watches.size).toBe(0);
  await phone.location.requestPermission();
  expect(phone.watches.size).toBe(1);
});

test('location runs off screen only between opting in and out', async () => {
  const phone = phoneWith('granted');
  phone.location.watch(vi.fn());
  await phone.become('background');
  expect(phone.watches.size).toBe(0);

  await phone.become('active');
  expect(await phone.location.startBackground(NOTICE)).toBe(true);
  await phone.become('background');
  expect(phone.watches.size).toBe(1);
  expect(phone.geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({ enableBackgroundLocationUpdates: true }),
  );

  await phone.location.stopBackground();
  expect(phone.watches.size).toBe(0);
  expect(phone.service.stop).toHaveBeenCalledOnce();
});

test('the service never starts without permission, which would crash Android 14', async () => {
  const phone = phoneWith('denied');
  expect(await phone.location.startBackground(NOTICE)).toBe(false);
  expect(phone.service.start).not.toHaveBeenCalled();
});
