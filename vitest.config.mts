import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: ['core', 'server', 'dev', 'mobile/__tests__/phone'],
  },
});
