import type { ReviewCase } from '@eightcount/contract/schemas/community';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Picture } from '../../components/pictures/Picture';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';
import { useReviewQueue } from '../../hooks/community';
import type { ScreenProps } from '../../routes/params';
import { ReasonBadges } from './ReasonBadges';

const ICONS = { video: 'play-box-outline', comment: 'comment-outline', profile: 'account-outline' } as const;

function CaseCard({ reviewCase, onPress }: { reviewCase: ReviewCase; onPress(): void }): ReactNode {
  const { t } = useTranslation('community');
  const format = useFormat();
  const { kind, content, reasons, firstReportedAt } = reviewCase;

  return (
    <Card onPress={onPress} className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-xl bg-panel">
          <Icon name={ICONS[kind]} />
          {content?.pictureUrl ? <Picture url={content.pictureUrl} /> : null}
        </View>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {content ? t(`review.by.${kind}`, { name: content.name ?? content.author.displayName }) : t('review.gone')}
          </Text>
          {content?.text ? (
            <Text variant="detail" numberOfLines={2}>
              {content.text}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-right" color="ink-faint" />
      </View>
      <ReasonBadges reasons={reasons} />
      <Text variant="caption">{t('review.since', { time: format.dayAndTime(wallClock(firstReportedAt)) })}</Text>
    </Card>
  );
}

export function ReviewQueueScreen({ navigation }: ScreenProps<'ReviewQueue'>): ReactNode {
  const { t } = useTranslation('community');
  const actions = (
    <IconButton
      icon="account-lock-outline"
      label={t('stopped.title')}
      onPress={() => navigation.navigate('StoppedAccounts')}
    />
  );

  return (
    <Screen title={t('review.title')} actions={actions} scrolls={false}>
      <PagedList
        from={useReviewQueue()}
        renderItem={(reviewCase) => (
          <CaseCard reviewCase={reviewCase} onPress={() => navigation.navigate('ReviewCase', { reviewCase })} />
        )}
        empty={{ icon: 'shield-check-outline', text: t('review.empty') }}
      />
    </Screen>
  );
}
