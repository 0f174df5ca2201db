import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Spinner } from '../../components/feedback/Loaded';
import type { CameraAccess } from '../../ports/camera';
import { usePorts } from '../../providers/ports';

function NoCamera({ isBlocked, askAgain }: { isBlocked: boolean; askAgain(): void }): ReactNode {
  const { t } = useTranslation(['door', 'common']);
  const action = isBlocked
    ? { label: t('common:openSettings'), onPress: () => void Linking.openSettings() }
    : { label: t('camera.allow'), onPress: askAgain };

  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <View>
        <EmptyState
          icon="camera-off-outline"
          text={t(isBlocked ? 'camera.blocked' : 'camera.denied')}
          action={action}
        />
        {isBlocked && <Button kind="link" label={t('common:retry')} onPress={askAgain} />}
      </View>
    </ScrollView>
  );
}

/** Asks for the camera, and shows its picture with `children` over the lower edge. */
export function DoorCamera({ onCode, children }: { onCode(code: string): void; children: ReactNode }): ReactNode {
  const { camera } = usePorts();
  const isFocused = useIsFocused();
  const [access, setAccess] = useState<CameraAccess>();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => void camera.requestAccess().then(setAccess), [camera]);

  if (!access) return <Spinner />;
  if (access !== 'granted') {
    return <NoCamera isBlocked={access === 'blocked'} askAgain={() => void camera.requestAccess().then(setAccess)} />;
  }

  return (
    <View className="flex-1 justify-end overflow-hidden rounded-3xl bg-black">
      {isFocused && <camera.Viewfinder facing="back" onCode={onCode} />}
      <View pointerEvents="none" className="flex-1 items-center justify-center overflow-hidden">
        <View className="aspect-square h-3/4 max-h-56 rounded-3xl border-4 border-white" />
      </View>
      <ScrollView className="grow-0" contentContainerClassName="p-2" bounces={false}>
        {children}
      </ScrollView>
    </View>
  );
}
