import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker runs a server with pools of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      { test: { name: 'rules', include: ['{contract,client/src,server/src}/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['server/tests/**/*.test.ts'],
          globalSetup: 'server/tests/support/template.ts',
          setupFiles: 'server/tests/support/setup.ts',
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
