import { defineProject } from 'vitest/config';

export default defineProject({
  test: { name: 'phone', testTimeout: 600_000, hookTimeout: 900_000 },
});
