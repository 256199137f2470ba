import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: ['core', 'server', 'dev', 'mobile/__tests__/phone'],
    // Each worker runs servers of its own, and a stock PostgreSQL takes 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
  },
});
