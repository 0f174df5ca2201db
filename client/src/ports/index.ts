import type { Billing } from './billing';
import type { DeviceCalendar } from './calendar';
import type { Camera } from './camera';
import type { Dialogs } from './dialogs';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Library } from './library';
import type { Locator } from './location';
import type { Maps } from './maps';
import type { Push } from './push';
import type { SecureStore } from './secureStore';

/** What only a phone can do. */
export interface Device {
  calendar: DeviceCalendar;
  camera: Camera;
  dialogs: Dialogs;
  documents: Documents;
  files: Files;
  library: Library;
  locator: Locator;
  /** Null in an Android build without a maps key. */
  maps: Maps | null;
  secureStore: SecureStore;
}

/** What an entry point hands in. Billing and push are null where there is no vendor. */
export interface Ports extends Device {
  apiUrl: string;
  billing: Billing | null;
  push: Push | null;
}
