import type { Video } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/text/Text';
import { authorOf } from '../../core/videoFacts';
import { MarkPractisedButton } from './MarkPractisedButton';
import { timecode } from './timecode';
import { useDrill, useDrillState } from './useDrill';

function Clock(): ReactNode {
  const { durationSec } = useDrill();
  const position = useDrillState((state) => timecode(state.positionSec));
  return (
    <Text variant="caption" style={{ fontVariant: ['tabular-nums'] }}>
      {`${position} / ${timecode(durationSec)}`}
    </Text>
  );
}

export function PlayerHeader({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const drill = useDrill();

  return (
    <View className="flex-row items-center pl-1 pr-2">
      <IconButton icon="arrow-left" label={t('common:back')} onPress={navigation.goBack} />
      <View className="flex-1">
        <Text variant="strong" role="heading" numberOfLines={1}>
          {authorOf(video).name}
        </Text>
        <Clock />
      </View>
      <IconButton
        icon="comment-outline"
        label={t('comments.title')}
        size={23}
        onPress={() => navigation.navigate('Comments', { videoId: video.id, atSec: drill.state.positionSec })}
      />
      <MarkPractisedButton videoId={video.id} />
    </View>
  );
}
