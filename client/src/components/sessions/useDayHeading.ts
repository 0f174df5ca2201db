import { useFormat } from '../../core/format';
import { localStartOf, type PlacedTime } from '../../core/wallClock';

/** Names the day of a session, by its studio's clock. */
export function useDayHeading(): (session: PlacedTime) => string {
  const format = useFormat();
  return (session) => format.dayHeading(localStartOf(session), session.utcOffsetMin);
}
