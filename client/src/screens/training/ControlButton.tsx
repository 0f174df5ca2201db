import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';

interface Props {
  icon: IconName;
  label: string;
  /** Makes it a switch. */
  isOn?: boolean;
  onPress(): void;
}

export function ControlButton({ icon, label, isOn, onPress }: Props): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      className="min-h-12 w-16 grow items-center justify-center active:opacity-50"
    >
      <View className={`h-8 w-12 items-center justify-center rounded-full ${isOn ? 'bg-caution' : 'bg-black'}`}>
        <Icon name={icon} color={isOn ? 'black' : 'ink'} />
      </View>
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Pressable>
  );
}
