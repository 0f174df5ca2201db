import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { dateOf } from '../../core/wallClock';
import { heightOf, HOUR_HEIGHT, minuteOfDay, timeOfHour, type Block, type Column, type GridSession } from './dayLayout';
import { CrowdBlock, SessionBlock } from './GridBlock';

export interface GridCallbacks<Item> {
  onSessionPress(session: Item): void;
  /** For a block that shows a count in place of its sessions. */
  onCrowdPress(sessions: Item[]): void;
  /** For an empty hour that is still ahead, given as `2027-03-23T19:00`. */
  onSlotPress?: (localStart: string) => void;
}

interface Props<Item> extends GridCallbacks<Item> {
  column: Column<Item>;
  hours: number[];
  /** As wall-clock text. */
  now: string;
  isClosed: boolean;
}

export function DayColumn<Item extends GridSession>(props: Props<Item>): ReactNode {
  const { column, hours, now, isClosed, onSessionPress, onCrowdPress, onSlotPress } = props;
  const { day, blocks, width } = column;
  const topOf = (minute: number): number => heightOf(minute - (hours[0] ?? 0) * 60);

  const nowTop = day === dateOf(now) ? Math.max(0, topOf(minuteOfDay(now))) : 0;
  const shadeHeight = isClosed || day < dateOf(now) ? '100%' : nowTop;
  const slots = hours.filter((hour) => hour < 24).map((hour) => `${day}T${timeOfHour(hour)}`);

  function renderBlock({ sessions, start, end, lane, laneCount }: Block<Item>): ReactNode {
    const [session] = sessions;
    const height = heightOf(end - start);

    return (
      <View
        key={session.id}
        className="absolute"
        style={{ top: topOf(start), height, left: `${(100 * lane) / laneCount}%`, width: `${100 / laneCount}%` }}
      >
        {sessions.length > 1 ? (
          <CrowdBlock sessions={sessions} onPress={() => onCrowdPress(sessions)} />
        ) : (
          <SessionBlock session={session} height={height} onPress={() => onSessionPress(session)} />
        )}
      </View>
    );
  }

  return (
    <View className="overflow-hidden border-l border-panel" style={{ width }}>
      <View pointerEvents="none" className="absolute inset-x-0 bg-panel opacity-25" style={{ height: shadeHeight }} />
      {/* A shortcut for the finger. A screen reader would have to wade through a hundred of these. */}
      {onSlotPress &&
        slots.map((localStart) => (
          <Pressable
            key={localStart}
            accessible={false}
            aria-hidden
            disabled={isClosed || localStart <= now}
            onPress={() => onSlotPress(localStart)}
            className="active:bg-line"
            style={{ height: HOUR_HEIGHT }}
          />
        ))}
      <View pointerEvents="box-none" className="absolute inset-x-0.5 inset-y-0">
        {blocks.map(renderBlock)}
      </View>
      {nowTop > 0 && (
        <View pointerEvents="none" className="absolute inset-x-0 h-0.5 bg-accent" style={{ top: nowTop }} />
      )}
    </View>
  );
}
