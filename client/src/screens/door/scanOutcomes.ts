import { Failure, failureCode } from '../../core/failure';

/** Each has its own icon and words, so that no two differ by colour alone. */
export const OUTCOMES = {
  checked_in: { tone: 'done', icon: 'check-circle' },
  already_checked_in: { tone: 'caution', icon: 'repeat' },
  other_session: { tone: 'caution', icon: 'calendar-arrow-right' },
  check_in_too_early: { tone: 'caution', icon: 'timer-sand' },
  check_in_too_late: { tone: 'refused', icon: 'clock-alert' },
  ticket_cancelled: { tone: 'refused', icon: 'cancel' },
  not_a_ticket: { tone: 'refused', icon: 'qrcode-remove' },
  failed: { tone: 'refused', icon: 'alert-circle' },
} as const;

type Outcome = keyof typeof OUTCOMES;

export function outcomeOf(error: Error | null): Outcome {
  if (!error) return 'checked_in';
  const code = failureCode(error);
  if (code === 'invalid_input') return 'not_a_ticket';
  return code in OUTCOMES ? (code as Outcome) : 'failed';
}

/** What a refusal says of the ticket's holder, or of the session that it is for. */
export function detailOf(
  error: Error | null,
  name: 'name' | 'localCheckIn' | 'sessionId' | 'title' | 'localStart',
): string | undefined {
  return error instanceof Failure ? error.details[name]?.toString() : undefined;
}
