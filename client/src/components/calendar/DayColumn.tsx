import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useNow } from '../../core/timers';
import { dateOf, wallClock } from '../../core/wallClock';
import { heightOf, HOUR_HEIGHT, minuteOfDay, timeOfHour, type Block, type GridSession } from './dayLayout';
import { CrowdBlock, SessionBlock } from './GridBlock';

export interface GridCallbacks<Item> {
  onSessionPress(session: Item): void;
  /** For a block that shows a count in place of its sessions. */
  onCrowdPress(sessions: Item[]): void;
  /** For an empty hour, given as `2027-03-23T19:00`. */
  onSlotPress?: (localStart: string) => void;
}

interface DayProps {
  day: string;
  hours: number[];
  utcOffsetMin?: number;
}

/** Shades what is over, down to the now-line. */
function Past({ day, hours: [firstHour = 0], utcOffsetMin }: DayProps): ReactNode {
  const now = wallClock(useNow(60_000), utcOffsetMin);
  const height = heightOf(minuteOfDay(now) - firstHour * 60);

  if (day < dateOf(now)) return <View pointerEvents="none" className="absolute inset-0 bg-panel opacity-25" />;
  if (day > dateOf(now) || height < 0) return null;
  return (
    <>
      <View pointerEvents="none" className="absolute inset-x-0 top-0 bg-panel opacity-25" style={{ height }} />
      <View pointerEvents="none" className="absolute inset-x-0 z-10 h-0.5 bg-accent" style={{ top: height }} />
    </>
  );
}

interface Props<Item> extends DayProps, GridCallbacks<Item> {
  blocks: Block<Item>[];
  isWide: boolean;
}

export function DayColumn<Item extends GridSession>(props: Props<Item>): ReactNode {
  const { day, hours, utcOffsetMin, blocks, isWide, onSessionPress, onCrowdPress, onSlotPress } = props;
  const [firstHour = 0] = hours;

  function renderBlock({ sessions, start, end, lane, laneCount }: Block<Item>): ReactNode {
    const [session] = sessions;
    const top = heightOf(start - firstHour * 60);
    const height = heightOf(end - start);
    const narrowWidth = laneCount > 1 ? 'sliver' : 'column';

    return (
      <View
        key={session.id}
        className="absolute pb-px pr-px"
        style={{ top, height, left: `${(100 * lane) / laneCount}%`, width: `${100 / laneCount}%` }}
      >
        {sessions.length > 1 ? (
          <CrowdBlock sessions={sessions} onPress={() => onCrowdPress(sessions)} />
        ) : (
          <SessionBlock
            session={session}
            height={height}
            width={isWide ? 'wide' : narrowWidth}
            onPress={() => onSessionPress(session)}
          />
        )}
      </View>
    );
  }

  return (
    <View className="flex-1 overflow-hidden border-l border-line">
      <Past day={day} hours={hours} utcOffsetMin={utcOffsetMin} />
      {/* A shortcut for the finger. A screen reader would have to wade through a hundred of these. */}
      {onSlotPress &&
        hours
          .filter((hour) => hour < 24)
          .map((hour) => (
            <Pressable
              key={hour}
              accessible={false}
              aria-hidden
              onPress={() => onSlotPress(`${day}T${timeOfHour(hour)}`)}
              className="active:bg-line"
              style={{ height: HOUR_HEIGHT }}
            />
          ))}
      {blocks.map(renderBlock)}
    </View>
  );
}
