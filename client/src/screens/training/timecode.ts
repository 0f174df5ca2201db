import i18n from 'i18next';
import { playTime } from '../../core/videoFacts';
import type { Span } from './drill/loop';

/** 1:05, until that second is over. */
export function timecode(second: number): string {
  return playTime(Math.floor(second));
}

/** 1:05.2 */
export function exactTimecode(second: number): string {
  const tenths = Math.round(second * 10);
  return `${timecode(tenths / 10)}${i18n.t('decimalMark')}${tenths % 10}`;
}

export function spanTimecode({ startSec, endSec }: Span): string {
  return `${exactTimecode(startSec)} – ${exactTimecode(endSec)}`;
}
