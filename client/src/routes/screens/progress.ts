import { NoteScreen } from '../../screens/progress/NoteScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';
import type { Screens } from '../params';
import type { ProgressParams } from '../params/progress';

export const progressScreens: Screens<ProgressParams> = { Progress: ProgressScreen, ProgressNote: NoteScreen };
