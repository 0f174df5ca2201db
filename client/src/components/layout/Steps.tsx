import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

function Circle({ index, current }: { index: number; current: number }): ReactNode {
  const shape = 'h-8 w-8 items-center justify-center rounded-full';
  if (index < current) {
    return (
      <View className={`${shape} bg-done`}>
        <Icon name="check" size={18} color="black" />
      </View>
    );
  }
  return (
    <View className={`${shape} ${index === current ? 'bg-quiet' : 'bg-panel'}`}>
      <Text variant="label" color={index === current ? 'on-accent' : 'ink'} maxFontSizeMultiplier={1.3}>
        {index + 1}
      </Text>
    </View>
  );
}

/** `current` counts from 0. */
export function Steps({ count, current }: { count: number; current: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('step', { step: Math.min(current + 1, count), total: count })}
      className="flex-row items-center"
    >
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <View className={`h-1 flex-1 ${index <= current ? 'bg-done' : 'bg-panel'}`} />}
          <Circle index={index} current={current} />
        </Fragment>
      ))}
    </View>
  );
}
