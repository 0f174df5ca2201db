import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../core/format';
import { localStartOf } from '../../core/wallClock';
import { Text } from '../text/Text';
import type { GridSession } from './dayLayout';

export const SLOT_COLORS = {
  class: 'bg-slot-class',
  event: 'bg-slot-event',
  moved: 'bg-slot-moved',
  cancelled: 'bg-slot-cancelled',
} as const;

const LINE_HEIGHT = 15;
const PADDING = 6;

function slotOf({ status, isMoved, kind }: GridSession): keyof typeof SLOT_COLORS {
  if (status === 'cancelled') return 'cancelled';
  if (isMoved) return 'moved';
  return kind === 'class' ? 'class' : 'event';
}

interface SessionBlockProps {
  session: GridSession;
  height: number;
  /** A sliver is too narrow for words, so its title runs downwards. */
  width: 'sliver' | 'column' | 'wide';
  onPress(): void;
}

export function SessionBlock({ session, height, width, onPress }: SessionBlockProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, roomName } = session;
  const slot = slotOf(session);
  const start = localStartOf(session);
  const state = (slot === 'cancelled' || slot === 'moved') && t(slot);
  const isSliver = width === 'sliver';

  // In a column each word has its own line, since wrapping would break a long one in the middle.
  const lines = { sliver: [title], column: title.split(/\s+/), wide: [title, format.time(start), state, roomName] }[
    width
  ]
    .filter(Boolean)
    .slice(0, Math.floor((height - PADDING) / LINE_HEIGHT));

  return (
    <Pressable
      role="button"
      aria-label={[title, format.dayAndTime(start), state].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={`flex-1 overflow-hidden rounded-md border border-glass active:opacity-70 ${SLOT_COLORS[slot]} ${isSliver ? 'items-center justify-center' : ''}`}
    >
      <View
        className={width === 'wide' ? 'px-2 py-1' : 'p-px'}
        style={isSliver && { width: height - PADDING, transform: [{ rotate: '90deg' }] }}
      >
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="caption"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className={slot === 'cancelled' && line !== state ? 'line-through' : ''}
            style={{ fontSize: width === 'wide' && index === 0 ? 13 : 11, lineHeight: LINE_HEIGHT }}
          >
            {line}
          </Text>
        ))}
      </View>
    </Pressable>
  );
}

interface CrowdBlockProps {
  sessions: [GridSession, ...GridSession[]];
  onPress(): void;
}

export function CrowdBlock({ sessions, onPress }: CrowdBlockProps): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();

  return (
    <Pressable
      role="button"
      aria-label={t('grid.crowd', { count: sessions.length, time: format.dayAndTime(localStartOf(sessions[0])) })}
      onPress={() => onPress()}
      className="flex-1 items-center justify-center rounded-md bg-panel active:opacity-70"
    >
      <Text variant="strong" maxFontSizeMultiplier={1.2}>
        {sessions.length}
      </Text>
    </Pressable>
  );
}
