import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while another screen lies over this one, the app is in the background or the phone is locked. */
export function useIsInSight(): boolean {
  const [isAppActive, setIsAppActive] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsAppActive(state === 'active'));
    return () => subscription.remove();
  }, []);

  return useIsFocused() && isAppActive;
}
