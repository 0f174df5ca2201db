import { notificationTopic, type NotificationTopic } from '@eightcount/contract/schemas/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { SwitchRow } from '../../components/menus/rows';
import { useNotificationSettings, useSetTopicMuted } from '../../hooks/notifications';
import { usePorts } from '../../providers/ports';
import { TOPIC_ICONS } from './topics';

function TopicRow({ topic, isMuted }: { topic: NotificationTopic; isMuted: boolean }): ReactNode {
  const { t } = useTranslation('notifications');
  const setMuted = useSetTopicMuted(topic);

  return (
    <SwitchRow
      icon={TOPIC_ICONS[topic]}
      label={t(`topics.${topic}.label`)}
      detail={t(`topics.${topic}.detail`)}
      isOn={!(setMuted.isPending ? setMuted.variables : isMuted)}
      onChange={(isOn) => setMuted.mutate(!isOn)}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const { push } = usePorts();
  const settings = useNotificationSettings();

  return (
    <Screen title={t('title')}>
      {!push && <Notice text={t('settings.noPush')} />}
      <Loaded from={settings}>
        {({ mutedTopics }) => (
          <MenuGroup title={t('settings.heading')} note={t('settings.note')}>
            {notificationTopic.options.map((topic) => (
              <TopicRow key={topic} topic={topic} isMuted={mutedTopics.includes(topic)} />
            ))}
          </MenuGroup>
        )}
      </Loaded>
    </Screen>
  );
}
