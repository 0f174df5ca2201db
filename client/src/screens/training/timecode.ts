import i18n from 'i18next';
import type { Span } from './drill/loop';

/** 1:05 */
export function timecode(second: number): string {
  const whole = Math.floor(second);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** 1:05.2 */
export function exactTimecode(second: number): string {
  const tenths = Math.round(second * 10);
  return `${timecode(tenths / 10)}${i18n.t('decimalMark')}${tenths % 10}`;
}

export function spanTimecode({ startSec, endSec }: Span): string {
  return `${exactTimecode(startSec)} – ${exactTimecode(endSec)}`;
}
