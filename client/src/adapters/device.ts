import type { Device } from '../ports';
import { calendar } from './calendar';
import { camera } from './camera';
import { dialogs } from './dialogs';
import { documents } from './documents';
import { files } from './files';
import { library } from './library';
import { locator } from './location';
import { maps } from './maps';
import { secureStore } from './secureStore';

export const nativeDevice: Device = {
  calendar,
  camera,
  dialogs,
  documents,
  files,
  library,
  locator,
  maps,
  secureStore,
};
