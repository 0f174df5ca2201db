import { readSettings, SetupError } from './config/settings';
import { runServer } from './run';

try {
  // No billing or push vendor is chosen yet. Their adapters belong here: see docs/operations.md.
  await runServer(process.argv[2], readSettings(process.env), {
    clock: { now: () => new Date() },
    billing: null,
    push: null,
  });
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
