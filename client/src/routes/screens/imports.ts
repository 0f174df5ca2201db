import { ImportScreen } from '../../screens/imports/ImportScreen';
import type { Screens } from '../params';
import type { ImportParams } from '../params/imports';

export const importScreens: Screens<ImportParams> = { Import: ImportScreen };
