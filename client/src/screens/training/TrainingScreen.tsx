import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { useVideo } from '../../hooks/videos';
import { ThemeRoot } from '../../providers/theme';
import type { ScreenProps } from '../../routes/params';
import { TrainingPlayer } from './TrainingPlayer';

export function TrainingScreen({ route }: ScreenProps<'Training'>): ReactNode {
  const { t } = useTranslation('training');
  const isFocused = useIsFocused();

  return (
    <ThemeRoot scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <LoadedScreen title={t('title')} from={useVideo(route.params.videoId)}>
        {(video) => <TrainingPlayer key={video.id} video={video} opening={route.params} />}
      </LoadedScreen>
    </ThemeRoot>
  );
}
