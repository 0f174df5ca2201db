const PAUSE_MS = 1500;
const OUT_OF_VIEW_MS = 2500;

/**
 * A camera reports a code again and again while it is in view, so "already checked in" would follow each check-in.
 * This gives a function that tells whether a report is a new scan.
 */
export function createScanFilter(): (code: string, nowMs: number) => boolean {
  let last = { code: '', scannedAt: -Infinity, seenAt: -Infinity };

  return (code, nowMs) => {
    if (code === last.code && nowMs - last.seenAt < OUT_OF_VIEW_MS) {
      last.seenAt = nowMs;
      return false;
    }
    if (nowMs - last.scannedAt < PAUSE_MS) return false;

    last = { code, scannedAt: nowMs, seenAt: nowMs };
    return true;
  };
}
