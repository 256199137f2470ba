import { expect, test } from 'vitest';
import { rememberRefusal } from '../../src/device/rememberRefusal';

function android(reply: string) {
  const saved = new Map();
  const storage = {
    getItem: async key => saved.get(key) ?? null,
    setItem: async (key, value) => void saved.set(key, value),
    removeItem: async key => void saved.delete(key),
  };
  const system = {
    state: 'undecided',
    checkPermission: async () => system.state,
    requestPermission: async () => reply,
  };
  return { system, launch: () => rememberRefusal(system, storage, 'camera') };
}

test('after a first refusal the app may ask again', async () => {
  const { launch } = android('undecided');
  await launch().requestPermission();
  expect(await launch().checkPermission()).toBe('undecided');
});

test('"don’t ask again" holds across launches, until the system settings allow it', async () => {
  const { system, launch } = android('denied');
  await launch().requestPermission();
  expect(await launch().checkPermission()).toBe('denied');

  system.state = 'granted';
  expect(await launch().checkPermission()).toBe('granted');
  system.state = 'undecided';
  expect(await launch().checkPermission()).toBe('undecided');
});
