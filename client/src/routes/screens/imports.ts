import type { Screens } from '../params';
import type { ImportParams } from '../params/imports';

export const importScreens: Partial<Screens<ImportParams>> = {};
