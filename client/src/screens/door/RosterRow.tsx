import { TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import type { RosterEntry } from '@eightcount/contract/schemas/door';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Avatar } from '../../components/pictures/Avatar';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useToggleCheckIn } from '../../hooks/door';
import { useTheme } from '../../providers/theme';

interface Props {
  entry: RosterEntry;
  /** Its place in its group, which matters on the waitlist. */
  place: number;
  isListOpen: boolean;
}

function Tick({ isTicked, isBusy }: { isTicked: boolean; isBusy: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-full border-2 ${isTicked ? 'border-done bg-done' : 'border-edge bg-card'}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.ink} />
      ) : (
        isTicked && <Icon name="check-bold" size={20} color="black" />
      )}
    </View>
  );
}

export function RosterRow({ entry, place, isListOpen }: Props): ReactNode {
  const { t } = useTranslation('door');
  const toggle = useToggleCheckIn();
  const name = entry.dancer.displayName || t('deletedAccount');
  const isTicket = TICKET_STATUSES.includes(entry.status);
  const isTicked = entry.status === 'attended';
  const canTick = isTicket && isListOpen;
  const status = entry.status === 'waitlisted' ? t('roster.place', { place }) : t(`status.${entry.status}`);
  const facts = [status, isTicket && t(`paidBy.${entry.payMethod}`)].filter(Boolean);

  function tick(): void {
    void selectionAsync();
    toggle.mutate(entry);
  }

  return (
    <Pressable
      role={isTicket ? 'checkbox' : 'listitem'}
      aria-label={name}
      accessibilityHint={[...facts, entry.isFirstTimer && t('firstTime')].filter(Boolean).join(', ')}
      aria-checked={isTicket ? isTicked : undefined}
      disabled={!canTick || toggle.isPending}
      onPress={tick}
      className="mb-2 min-h-16 flex-row items-center gap-3 rounded-2xl bg-card px-3 py-2 active:opacity-60"
    >
      <Avatar name={name} url={entry.dancer.avatarUrl} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="strong" numberOfLines={2} className="shrink">
            {name}
          </Text>
          {entry.isFirstTimer && <Badge tone="event" label={t('firstTime')} />}
        </View>
        <Text variant="detail" color={entry.status === 'no_show' ? 'accent-text' : undefined}>
          {facts.join(' · ')}
        </Text>
      </View>
      {(canTick || isTicked) && <Tick isTicked={isTicked} isBusy={toggle.isPending} />}
    </Pressable>
  );
}
