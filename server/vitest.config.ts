import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['__tests__/**/*.test.ts'],
    globalSetup: '__tests__/support/templateDatabase.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
