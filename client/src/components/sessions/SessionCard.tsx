import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../core/format';
import { Card } from '../layout/Card';
import { Avatar } from '../pictures/Avatar';
import { Text } from '../text/Text';
import { SessionBadges } from './SessionBadges';
import { SessionTime } from './SessionTime';

interface Props {
  session: Session;
  onPress?: () => void;
  /** Turn it off under a heading that names the day. */
  showsDay?: boolean;
  /** Follows the studio's name, such as a distance. */
  placeNote?: string;
  /** Replaces the last line, which has the price and the spots. */
  footer?: ReactNode;
}

/** A session as every list shows it. */
export function SessionCard({ session, onPress, showsDay, placeNote, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { studio, teacher } = session;

  return (
    <Card onPress={onPress}>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <SessionTime session={session} showsDay={showsDay} />
          <Text variant="strong" numberOfLines={2}>
            {session.title}
          </Text>
          <Text variant="detail">
            {[format.style(session.styleId), t(`level.${session.level}`), teacher?.displayName]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Text variant="detail">{[studio.name, placeNote].filter(Boolean).join(' · ')}</Text>
        </View>
        <Avatar
          name={teacher?.displayName ?? studio.name}
          url={teacher ? teacher.avatarUrl : studio.pictureUrl}
          size={52}
        />
      </View>
      {footer ?? (
        <View className="flex-row items-center justify-between gap-2">
          <SessionBadges session={session} />
          <Text variant="strong">{format.price(session.priceCents, session.currency)}</Text>
        </View>
      )}
    </Card>
  );
}
