import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import type { BillingProvider } from '../ports/billing';
import type { Clock } from '../ports/clock';
import type { Encoder } from '../ports/encoder';
import type { JobStore } from '../ports/jobs';
import type { Live } from '../ports/live';
import type { Mailer } from '../ports/mail';
import type { MediaStore } from '../ports/mediaStore';
import type { Push } from '../ports/push';
import type { Database } from './database';

/** What an entry point hands in. Billing and push are null where there is no vendor. */
export interface HandedIn {
  clock: Clock;
  billing: BillingProvider | null;
  push: Push | null;
}

/** All that a controller may use. */
export interface Context extends HandedIn {
  settings: Settings;
  db: Database;
  log: Logger;
  mail: Mailer;
  media: MediaStore;
  encoder: Encoder;
  jobs: JobStore;
  live: Live;
}
