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

const BLOCK_TEXT = { variant: 'caption', color: 'white', maxFontSizeMultiplier: 1.2 } as const;
const LINE_HEIGHT = 16;
const PADDING = 12;
const TITLE_LINES = 2;

export function slotOf({ status, isMoved, kind }: GridSession): keyof typeof SLOT_COLORS {
  if (status === 'cancelled') return 'cancelled';
  if (isMoved) return 'moved';
  return kind === 'class' ? 'class' : 'event';
}

interface SessionBlockProps {
  session: GridSession;
  height: number;
  onPress(): void;
}

export function SessionBlock({ session, height, onPress }: SessionBlockProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, roomName } = session;
  const slot = slotOf(session);
  const start = localStartOf(session);
  const state = slot === 'cancelled' || slot === 'moved' ? t(slot) : null;

  // A short block gives its lines to the title first.
  const lineCount = Math.floor((height - PADDING) / LINE_HEIGHT);
  const facts = [state, format.time(start), roomName].filter(Boolean).slice(0, lineCount - TITLE_LINES);

  return (
    <Pressable
      role="button"
      aria-label={[title, format.dayAndTime(start), state].filter(Boolean).join(', ')}
      accessibilityHint={roomName ?? undefined}
      onPress={() => onPress()}
      className="flex-1 p-px active:opacity-70"
    >
      <View className={`flex-1 overflow-hidden rounded-lg border border-glass py-1 pl-1 ${SLOT_COLORS[slot]}`}>
        <Text
          {...BLOCK_TEXT}
          numberOfLines={lineCount - facts.length}
          android_hyphenationFrequency="normal"
          className={slot === 'cancelled' ? 'line-through' : ''}
        >
          {title}
        </Text>
        {facts.map((fact, index) => (
          <Text key={index} {...BLOCK_TEXT} numberOfLines={1} style={{ fontWeight: 'normal' }}>
            {fact}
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
      className="flex-1 p-px active:opacity-70"
    >
      <View className="flex-1 items-center justify-center overflow-hidden rounded-lg bg-panel">
        <Text variant="strong" maxFontSizeMultiplier={1.2}>
          {sessions.length}
        </Text>
        <Text {...BLOCK_TEXT} color="ink">
          {t('grid.sessions')}
        </Text>
      </View>
    </Pressable>
  );
}
