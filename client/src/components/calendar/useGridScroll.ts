import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { dateOf, timeOf } from '../../core/wallClock';
import { HOUR_HEIGHT, minuteOfDay, type Column, type GridSession } from './dayLayout';

interface GridScroll {
  hourScroller: RefObject<ScrollView | null>;
  dayScroller: RefObject<ScrollView | null>;
  showDay(day: string): void;
}

/** Opens the grid at a day, or a day and time, and again once that week's sessions have arrived. */
export function useGridScroll(columns: Column<GridSession>[], firstHour: number, opensAt: string): GridScroll {
  const hourScroller = useRef<ScrollView>(null);
  const dayScroller = useRef<ScrollView>(null);
  const hasSessions = columns.some(({ blocks }) => blocks.length > 0);

  /** Without a time, it goes to the first session on or after that day. */
  function show(local: string, animated: boolean): void {
    const onwards = columns.filter(({ day }) => day >= dateOf(local));
    const minute = timeOf(local) ? minuteOfDay(local) : onwards.flatMap(({ blocks }) => blocks)[0]?.start;
    dayScroller.current?.scrollTo({ x: onwards[0]?.left, animated });
    if (minute === undefined) return;
    hourScroller.current?.scrollTo({ y: (Math.floor(minute / 60) - firstHour) * HOUR_HEIGHT, animated });
  }

  const open = useEffectEvent(() => show(opensAt, false));
  useEffect(() => {
    // By the next frame the columns are laid out, and there is something to scroll.
    const frame = requestAnimationFrame(() => open());
    return () => cancelAnimationFrame(frame);
  }, [opensAt, hasSessions]);

  return { hourScroller, dayScroller, showDay: (day) => show(day, true) };
}
