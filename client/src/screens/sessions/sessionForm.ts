import { addLocalWeeks, weeksBetween } from '@eightcount/contract/rules/schedule';
import {
  newSession,
  sessionEdit,
  sessionFields,
  type NewSession,
  type Session,
  type SessionFields,
} from '@eightcount/contract/schemas/sessions';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { localStartOf, today } from '../../core/wallClock';

export const USUAL_START = '18:00';

/** One shape for creating and editing, so that both are built from the same fields. */
export const sessionForm = sessionEdit.extend(newSession.shape);
export type SessionValues = z.output<typeof sessionForm>;
export type SessionControl = Control<z.input<typeof sessionForm>, unknown, SessionValues>;

export function fieldsOf(session: Session): SessionFields {
  return sessionFields.parse({ ...session, localStart: localStartOf(session) });
}

/** A copy of a past session starts on the next day with the same weekday. */
export function copyOf(session: Session): NewSession {
  const fields = fieldsOf(session);
  const weeksAgo = Math.max(0, Math.ceil(weeksBetween(fields.localStart, today(session.utcOffsetMin))));
  return {
    ...fields,
    localStart: addLocalWeeks(fields.localStart, weeksAgo),
    repeatsWeekly: session.repeatRuleId !== null,
  };
}

/** Sending only these keeps what a later date has of its own, such as a substitute. */
export function changedFields(before: SessionFields, after: SessionFields): Partial<SessionFields> {
  const changed = sessionFields.keyof().options.filter((name) => before[name] !== after[name]);
  return Object.fromEntries(changed.map((name) => [name, after[name]]));
}
