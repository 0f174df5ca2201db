import type { ReportedContent } from '@eightcount/contract/schemas/community';
import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { InfoRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { Picture } from '../../components/pictures/Picture';
import { Text } from '../../components/text/Text';

function ReportedVideo({ url }: { url: string }): ReactNode {
  return <VideoView player={useVideoPlayer(url)} surfaceType="textureView" style={{ width: '100%', height: '100%' }} />;
}

export function ReportedContentCard({ content }: { content: ReportedContent }): ReactNode {
  const { t } = useTranslation('community');
  const isFocused = useIsFocused();
  const { author, isPostingStopped, name, text, pictureUrl, playbackUrl } = content;

  return (
    <Card className="gap-2 px-4 pb-4 pt-2">
      <InfoRow
        leading={<Avatar name={author.displayName} url={author.avatarUrl} size={36} />}
        label={author.displayName}
        detail={isPostingStopped ? t('review.alreadyStopped') : null}
      />
      {pictureUrl ? (
        <View className="h-72 overflow-hidden rounded-xl bg-black">
          {playbackUrl && isFocused ? <ReportedVideo url={playbackUrl} /> : <Picture url={pictureUrl} fit="contain" />}
        </View>
      ) : null}
      {name && name !== author.displayName ? <Text variant="strong">{name}</Text> : null}
      {text ? <Text>{text}</Text> : <Text variant="detail">{t('review.noText')}</Text>}
    </Card>
  );
}
