import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const withDatabase = {
  globalSetup: ['server/tests/support/template.ts'],
  setupFiles: ['server/tests/support/setup.ts'],
  isolate: false,
  testTimeout: 90_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 45_000, interval: 100 } },
};

export default defineConfig({
  test: {
    // Each worker runs servers with pools of their own, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      { test: { name: 'rules', include: ['{contract,client/src,server/src}/**/*.test.ts'], isolate: false } },
      { test: { ...withDatabase, name: 'server', include: ['server/tests/**/*.test.ts'] } },
      {
        test: {
          ...withDatabase,
          name: 'preview',
          include: ['dev/tests/preview/*.test.ts'],
          globalSetup: [...withDatabase.globalSetup, 'dev/tests/preview/export.ts'],
        },
      },
      {
        test: {
          ...withDatabase,
          name: 'cluster',
          include: ['dev/tests/cluster/*.test.ts'],
          // The pinned S3 client runs on Node 20, and only announces that later ones won't.
          env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
        },
      },
    ],
  },
});
