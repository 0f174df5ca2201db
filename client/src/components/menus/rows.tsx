import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface RowProps {
  label: string;
  detail?: string | null;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Before the chevron or tick, such as a badge. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-2';

function RowContent({ label, detail, icon, leading, trailing, isDestructive }: RowProps): ReactNode {
  const color = isDestructive ? 'accent-text' : 'ink';
  return (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View className="flex-1">
        <Text variant="strong" color={color}>
          {label}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {trailing}
    </>
  );
}

/** States a fact. */
export function InfoRow(row: RowProps): ReactNode {
  return (
    <View className={ROW}>
      <RowContent {...row} />
    </View>
  );
}

/** Leads somewhere or, if destructive, does something. */
export function LinkRow({ onPress, ...row }: RowProps & { onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={row.label}
      accessibilityHint={row.detail ?? undefined}
      onPress={() => onPress()}
      className={`${ROW} active:opacity-50`}
    >
      <RowContent {...row} />
      {!row.isDestructive && <Icon name="chevron-right" color="ink-faint" />}
    </Pressable>
  );
}

/** One of several options, with a tick when it is the chosen one. */
export function ChoiceRow({
  isChosen,
  isDisabled,
  onPress,
  ...row
}: RowProps & { isChosen: boolean; isDisabled?: boolean; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={row.label}
      accessibilityHint={row.detail ?? undefined}
      aria-checked={isChosen}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW} active:opacity-50 ${isDisabled ? 'opacity-70' : ''}`}
    >
      <RowContent {...row} />
      <View className="w-6">{isChosen && <Icon name="check-bold" color="accent-text" />}</View>
    </Pressable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...row
}: RowProps & { isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={row.label}
      accessibilityHint={row.detail ?? undefined}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`${ROW} active:opacity-70`}
    >
      <RowContent {...row} />
      <View aria-hidden pointerEvents="none">
        <Switch
          value={isOn}
          thumbColor={colors.white}
          trackColor={{ true: colors.accent, false: colors.panel }}
          ios_backgroundColor={colors.panel}
        />
      </View>
    </Pressable>
  );
}
