import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Lets Android's back button go one step back within a screen. With null, it leaves the screen as usual. */
export function useBackButton(goBack: (() => void) | null | undefined): void {
  const isActive = useIsFocused() && Boolean(goBack) && Platform.OS === 'android';
  const onPress = useEffectEvent(() => goBack?.());

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
