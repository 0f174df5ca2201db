import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { dateOf, timeOf } from '../../core/wallClock';
import { heightOf, minuteOfDay, type Column, type GridSession } from './dayLayout';

const LEAD_IN_MIN = 180;

interface GridScroll {
  hourScroller: RefObject<ScrollView | null>;
  dayScroller: RefObject<ScrollView | null>;
  showDay(day: string): void;
}

/** A little before the middle block, so that one Sunday morning doesn't push a week of evenings out of sight. */
function busyStretchStart(columns: Column<GridSession>[]): number | undefined {
  const starts = columns.flatMap(({ blocks }) => blocks.map(({ start }) => start)).sort((a, b) => a - b);
  const middle = starts[Math.floor((starts.length - 1) / 2)] ?? 0;
  return starts.find((start) => start >= middle - LEAD_IN_MIN);
}

/** Opens the grid at a day, or a day and time, and again once that week's sessions have arrived. */
export function useGridScroll(columns: Column<GridSession>[], firstHour: number, opensAt: string): GridScroll {
  const hourScroller = useRef<ScrollView>(null);
  const dayScroller = useRef<ScrollView>(null);
  const hasSessions = columns.some(({ blocks }) => blocks.length > 0);
  const columnOf = (day: string): Column<GridSession> | undefined => columns.find((column) => column.day === day);

  function scrollTo(day: string, minute: number | undefined, animated: boolean): void {
    dayScroller.current?.scrollTo({ x: columnOf(day)?.left, animated });
    if (minute !== undefined) hourScroller.current?.scrollTo({ y: heightOf(minute - firstHour * 60), animated });
  }

  const open = useEffectEvent(() =>
    scrollTo(dateOf(opensAt), timeOf(opensAt) ? minuteOfDay(opensAt) : busyStretchStart(columns), false),
  );
  useEffect(() => {
    // By the next frame the columns are laid out, and there is something to scroll.
    const frame = requestAnimationFrame(() => open());
    return () => cancelAnimationFrame(frame);
  }, [opensAt, hasSessions]);

  return { hourScroller, dayScroller, showDay: (day) => scrollTo(day, columnOf(day)?.blocks[0]?.start, true) };
}
