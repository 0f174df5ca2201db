import { TOPIC_OF_KIND } from '@eightcount/contract/rules/notifications';
import type { Notification } from '@eightcount/contract/schemas/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';
import { TOPIC_ICONS } from './topics';

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const { kind, title, body, readAt, createdAt } = notification;
  const topic = TOPIC_OF_KIND[kind];
  const isUnread = readAt === null;
  const time = format.time(wallClock(createdAt));
  const spoken = [isUnread && t('unread'), title, body, time].filter(Boolean).join(', ');

  return (
    <Card label={spoken} onPress={onPress} className="flex-row gap-3 p-4">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-panel">
        <Icon name={topic ? TOPIC_ICONS[topic] : 'shield-alert-outline'} size={22} />
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <Text variant={isUnread ? 'strong' : 'body'} className="flex-1">
            {title}
          </Text>
          {isUnread && <View className="mt-1.5 h-3 w-3 rounded-full bg-accent" />}
        </View>
        <Text variant="detail">{body}</Text>
        <Text variant="caption">{time}</Text>
      </View>
    </Card>
  );
}
