import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** A tab stays mounted while others are open, and meanwhile its sessions fill up and begin. */
export function useRefreshOnReturn(refresh: () => unknown): void {
  const isFocused = useIsFocused();
  const wasAway = useRef(false);
  const onReturn = useEffectEvent(() => refresh());

  useEffect(() => {
    if (isFocused && wasAway.current) onReturn();
    wasAway.current = !isFocused;
  }, [isFocused]);
}
