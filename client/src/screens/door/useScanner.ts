import type { RosterEntry } from '@eightcount/contract/schemas/door';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useScanTicket, type Scan } from '../../hooks/door';
import { createScanFilter } from './scanFilter';
import { OUTCOMES, outcomeOf } from './scanOutcomes';

const FEEL = {
  done: NotificationFeedbackType.Success,
  caution: NotificationFeedbackType.Warning,
  refused: NotificationFeedbackType.Error,
};

export interface ScanResult {
  scan: Scan;
  entry?: RosterEntry;
  error: Error | null;
}

export interface Scanner {
  isChecking: boolean;
  /** The last scan's result, which the next scan replaces. */
  result: ScanResult | null;
  /** Takes each code that the camera reports. */
  onCode(code: string): void;
  check(scan: Scan): void;
  hideResult(): void;
  /** Also lets the code that is still in view count again. */
  startAfresh(): void;
}

export function useScanner(sessionId: string): Scanner {
  const scanTicket = useScanTicket();
  const [isNewScan, setIsNewScan] = useState(() => createScanFilter());
  const { isPending, variables, data, error } = scanTicket;

  function check(scan: Scan): void {
    scanTicket.mutate(scan, {
      onSettled: (_, failure) => void notificationAsync(FEEL[OUTCOMES[outcomeOf(failure)].tone]),
    });
  }

  return {
    isChecking: isPending,
    result: variables && !isPending ? { scan: variables, entry: data, error } : null,
    check,
    onCode(qrToken) {
      // The next ticket waits for this one's result. This one's repeats must still reach the filter.
      if (isPending && qrToken !== variables.qrToken) return;
      if (isNewScan(qrToken, Date.now()) && !isPending) check({ sessionId, qrToken });
    },
    hideResult: scanTicket.reset,
    startAfresh() {
      scanTicket.reset();
      setIsNewScan(() => createScanFilter());
    },
  };
}
