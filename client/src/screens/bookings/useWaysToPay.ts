import { bestPass, passObstacle, type PassObstacle, type PassState } from '@eightcount/contract/rules/passes';
import type { Subscription } from '@eightcount/contract/schemas/plans';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { useState } from 'react';
import type { Loadable } from '../../components/feedback/Loaded';
import { useTakesCards } from '../../hooks/bookings';
import { useSubscriptions } from '../../hooks/plans';

export type PassOption = Subscription & { obstacle: PassObstacle | null };

export interface WaysToPay {
  /** Usable ones first. */
  passes: Loadable<PassOption[]>;
  takesCards: boolean;
  /** Null until the passes are known, and if there is no way to pay. */
  chosen: PassOption | 'card' | 'free' | null;
  /** Takes a pass's id or `card`, or null to go back to the best way. */
  pick(choice: string | null): void;
}

const stateOf = (pass: Subscription): PassState => ({ ...pass, periodEnd: new Date(pass.periodEnd) });

function toOptions(subscriptions: Subscription[], startsAt: Date): PassOption[] {
  const options = subscriptions.map((pass) => ({ ...pass, obstacle: passObstacle(stateOf(pass), startsAt) }));
  const hasUsablePass = options.some(({ obstacle }) => obstacle === null);

  // A regular has many used-up packs. They are worth a row only as the reason why no pass works.
  return options
    .filter(({ kind, obstacle }) => !(hasUsablePass && kind === 'pack' && obstacle === 'no_credits'))
    .sort((a, b) => Number(a.obstacle !== null) - Number(b.obstacle !== null));
}

/** How a session can be paid for. The best way is chosen until the dancer picks another. */
export function useWaysToPay(session: Session): WaysToPay {
  const { data, error, refetch } = useSubscriptions(session.studioId);
  const takesCards = useTakesCards();
  const [picked, pick] = useState<string | null>(null);
  const startsAt = new Date(session.startsAt);
  const options = data && toOptions(data.items, startsAt);

  function choose(): WaysToPay['chosen'] {
    if (session.priceCents === 0) return 'free';
    if (!options) return null;
    if (picked === 'card') return 'card';

    const pickedPass = options.find(({ id, obstacle }) => id === picked && obstacle === null);
    const states = options.map((option) => ({ ...stateOf(option), option }));
    return pickedPass ?? bestPass(states, startsAt)?.option ?? (takesCards ? 'card' : null);
  }

  return { passes: { data: options, error, refetch }, takesCards, chosen: choose(), pick };
}
