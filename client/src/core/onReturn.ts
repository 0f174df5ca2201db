import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsInSight } from './inSight';

/** Runs when a screen comes back into sight. A tab stays mounted meanwhile, while its sessions fill up and begin. */
export function useOnReturn(action: () => unknown): void {
  const isInSight = useIsInSight();
  const wasInSight = useRef(isInSight);
  const onReturn = useEffectEvent(() => action());

  useEffect(() => {
    if (isInSight && !wasInSight.current) onReturn();
    wasInSight.current = isInSight;
  }, [isInSight]);
}
