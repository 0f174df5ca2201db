import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/text/Text';

interface Props {
  labels: { set: string; less: string; more: string };
  /** Null until it has been set. */
  value: string | null;
  onSet(): void;
  onNudge(direction: 1 | -1): void;
}

/** A value that is set by a tap in time with the video, and then put right in small steps. */
export function Nudger({ labels, value, onSet, onNudge }: Props): ReactNode {
  return (
    <View className="grow flex-row rounded-xl bg-card">
      <IconButton icon="minus" size={20} label={labels.less} isDisabled={!value} onPress={() => onNudge(-1)} />
      <Pressable
        role="button"
        aria-label={labels.set}
        aria-valuetext={value ?? undefined}
        onPress={onSet}
        className="min-w-12 flex-1 items-center justify-center bg-line py-1 active:opacity-60"
      >
        <Text variant="caption" color="ink" className="text-center">
          {labels.set}
        </Text>
        {value !== null && (
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        )}
      </Pressable>
      <IconButton icon="plus" size={20} label={labels.more} isDisabled={!value} onPress={() => onNudge(1)} />
    </View>
  );
}
