import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../buttons/Button';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

export interface EmptyStateProps {
  icon: IconName;
  text: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, text, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-panel">
        <Icon name={icon} size={38} />
      </View>
      <Text className="text-center">{text}</Text>
      {action && <Button kind="quiet" {...action} />}
    </View>
  );
}
