import './standIns/browser.css';
import './standIns/connection';
import type { Ports } from '@eightcount/client/src/ports';
import { createFakeBilling, OUTCOME_LABELS } from '../billing.fake';
import { createFakePush } from '../push.fake';
import { ask } from './standIns/ask';
import { camera } from './standIns/camera';
import { dialogs } from './standIns/dialogs';
import { documents } from './standIns/documents';
import { files } from './standIns/files';
import { library } from './standIns/library';
import { maps } from './standIns/maps';

/** The browser's stand-ins for what only a phone can do. */
export const ports: Ports = {
  apiUrl: localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  billing: createFakeBilling(() => ask('Test card', 'No money moves.', OUTCOME_LABELS)),
  push: createFakePush(),
  camera,
  dialogs,
  documents,
  files,
  library,
  maps,
  calendar: {
    propose: ({ title, startsAt }) =>
      ask(title, startsAt.toLocaleString(), [
        ['closed', 'Cancel'],
        ['saved', 'Add'],
      ]),
  },
  locator: {
    locate: () =>
      new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
          { timeout: 8_000 },
        ),
      ),
  },
  secureStore: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
};
