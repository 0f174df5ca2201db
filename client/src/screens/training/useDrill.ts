import { useNavigation } from '@react-navigation/native';
import type { VideoPlayer } from 'expo-video';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { Drill, type DrillState } from './drill/drill';
import { Playback } from './drill/playback';

export const DrillContext = createContext<Drill | null>(null);

/** A drill that pauses when another screen opens or the phone locks. */
export function useNewDrill(player: VideoPlayer, durationSec: number): Drill {
  const navigation = useNavigation();
  const drill = useMemo(() => new Drill(new Playback(player, durationSec), durationSec), [player, durationSec]);

  useEffect(() => drill.attach(), [drill]);
  useEffect(() => navigation.addListener('blur', () => drill.pause()), [navigation, drill]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && drill.pause());
    return () => subscription.remove();
  }, [drill]);

  return drill;
}

export function useDrill(): Drill {
  const drill = useContext(DrillContext);
  if (!drill) throw new Error('useDrill works only inside the Training Player');
  return drill;
}

/** Redraws its component only when the selected value changes. */
export function useDrillState<Value>(select: (state: DrillState) => Value): Value {
  return useStore(useDrill().store, select);
}
