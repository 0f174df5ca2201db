import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import type { ImportedClass, ImportedClient, ImportProblem } from '@eightcount/contract/schemas/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Badge } from '../../components/text/Badge';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { today } from '../../core/wallClock';

interface RowProps extends Pick<ImportedClient, 'status'> {
  title: string;
  /** Each inner list makes one line. */
  facts: (string | null)[][];
}

function RowCard({ title, status, facts }: RowProps): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <Card className="gap-1 p-4">
      <View className="flex-row items-start gap-2">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Badge tone={status === 'new' ? 'done' : 'neutral'} label={t(`status.${status}`)} />
      </View>
      <Text variant="detail">{facts.map((line) => line.filter(Boolean).join(' · ')).join('\n')}</Text>
    </Card>
  );
}

export function ClassLineCard({ row, currency }: { row: ImportedClass; currency: string }): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const weekday = format.dateAs(addLocalDays(mondayOf(today()), row.weekday - 1), { weekday: 'long' });

  const facts = [
    [`${weekday}, ${format.time(row.startTime)}`, t('common:minutes', { count: row.durationMin }), row.room],
    [format.style(row.styleId), t(`common:level.${row.level}`), row.teacher],
    [t('timetable.spots', { count: row.capacity }), format.price(row.priceCents, currency)],
  ];
  return <RowCard title={row.title} status={row.status} facts={facts} />;
}

export function PassLineCard({
  row: { name, email, status, credits, validUntil },
}: {
  row: ImportedClient;
}): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();

  const pass = [
    credits === null ? t('common:unlimited') : t('common:credits', { count: credits }),
    validUntil && t('clients.until', { date: format.date(validUntil) }),
  ];
  return <RowCard title={name} status={status} facts={[[email], pass]} />;
}

export function ProblemCard({ problem: { line, message } }: { problem: ImportProblem }): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <Card className="gap-1 p-4">
      <Text variant="label" color="accent-text">
        {t('line', { line })}
      </Text>
      <Text>{message}</Text>
    </Card>
  );
}
