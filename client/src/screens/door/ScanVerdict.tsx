import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { describeFailure } from '../../core/failure';
import { useFormat } from '../../core/format';
import { detailOf, OUTCOMES, outcomeOf } from './scanOutcomes';
import type { ScanResult } from './useScanner';

const TONES = {
  done: { className: 'bg-done', color: 'black' },
  caution: { className: 'bg-caution', color: 'black' },
  refused: { className: 'bg-accent', color: 'on-accent' },
} as const;

function useExplanation({ entry, error }: ScanResult): string {
  const { t } = useTranslation('door');
  const format = useFormat();
  const checkedInAt = detailOf(error, 'localCheckIn');
  const otherStart = detailOf(error, 'localStart');

  if (entry) return t(`paidBy.${entry.payMethod}`);
  if (checkedInAt) return t('scan.checkedInAt', { time: format.time(checkedInAt) });
  if (otherStart) return t('scan.belongsTo', { title: detailOf(error, 'title'), time: format.dayAndTime(otherStart) });
  return outcomeOf(error) === 'not_a_ticket' ? t('errors.not_a_ticket') : describeFailure(error);
}

/** A scan's result, large enough to read at arm's length. */
export function ScanVerdict({ result }: { result: ScanResult }): ReactNode {
  const { t } = useTranslation('door');
  const outcome = outcomeOf(result.error);
  const { tone, icon } = OUTCOMES[outcome];
  const { className, color } = TONES[tone];
  const title = t(`outcome.${outcome}`);
  const name = result.entry?.dancer.displayName ?? detailOf(result.error, 'name');
  const explanation = useExplanation(result);

  const spoken = [title, name, explanation].filter(Boolean).join('. ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  return (
    <View role="alert" className={`items-center gap-1 rounded-2xl p-4 ${className}`}>
      <Icon name={icon} size={56} color={color} />
      <Text variant="title" color={color} className="text-center" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      {name ? (
        <Text variant="heading" color={color} numberOfLines={1}>
          {name}
        </Text>
      ) : null}
      <Text color={color} className="text-center">
        {explanation}
      </Text>
      {result.entry?.isFirstTimer && <Badge tone="event" label={t('firstTime')} />}
    </View>
  );
}
