import type { ClassTurnout, Turnout } from '@eightcount/contract/schemas/reports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Segments } from '../../components/buttons/Segments';
import { Figures } from '../../components/charts/Figures';
import { Meter } from '../../components/charts/Meter';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

const percentOf = (part: number, whole: number): number => (whole === 0 ? 0 : Math.round((100 * part) / whole));

const MEASURES = {
  fill: ({ tickets, capacity }: Turnout): number => percentOf(tickets, capacity),
  noShows: ({ noShows, tickets }: Turnout): number => percentOf(noShows, tickets),
  waitlist: ({ waitlisted }: Turnout): number => waitlisted,
};

type Measure = keyof typeof MEASURES;

export function TurnoutCard({ turnout }: { turnout: Turnout }): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <Section title={t('turnout.title')}>
      <Card className="gap-4 p-4">
        <Figures
          figures={[
            { label: t('turnout.sessions'), value: turnout.sessions },
            { label: t('turnout.fill'), value: t('percent', { value: MEASURES.fill(turnout) }) },
            { label: t('turnout.attended'), value: turnout.attended },
          ]}
        />
        <Figures
          figures={[
            { label: t('turnout.noShows'), value: turnout.noShows },
            { label: t('turnout.lateCancellations'), value: turnout.lateCancellations },
            { label: t('turnout.waitlisted'), value: turnout.waitlisted },
          ]}
        />
      </Card>
    </Section>
  );
}

function ClassRow({
  turnout,
  measure,
  fullBar,
}: {
  turnout: ClassTurnout;
  measure: Measure;
  fullBar: number;
}): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { title, sessions, lastLocalStart } = turnout;
  const value = MEASURES[measure](turnout);
  const day = sessions === 1 ? format.day(lastLocalStart) : format.dateAs(lastLocalStart, { weekday: 'long' });

  return (
    <View accessible className="gap-1.5 py-3">
      <View className="flex-row justify-between gap-3">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Text variant="strong">{measure === 'waitlist' ? value : t('percent', { value })}</Text>
      </View>
      <Meter share={value / fullBar} tone={measure === 'fill' ? 'done' : 'accent'} />
      <Text variant="detail">
        {day}, {format.time(lastLocalStart)} · {t(`classes.detail.${measure}`, { ...turnout, count: sessions })}
      </Text>
    </View>
  );
}

/** The classes, ranked by how full they run, by their no-shows or by their waitlists. */
export function ClassRanking({ classes }: { classes: ClassTurnout[] }): ReactNode {
  const { t } = useTranslation('reports');
  const [measure, setMeasure] = useState<Measure>('fill');
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);

  const valueOf = MEASURES[measure];
  const ranked = classes
    .filter((each) => measure === 'fill' || valueOf(each) > 0)
    .sort((a, b) => valueOf(b) - valueOf(a));
  const fullBar = measure === 'waitlist' ? Math.max(...ranked.map(valueOf)) : 100;
  const options = (Object.keys(MEASURES) as Measure[]).map((value) => ({ value, label: t(`classes.${value}`) }));

  return (
    <Section title={t('classes.title')}>
      <Segments options={options} value={measure} onChange={(chosen) => setMeasure(chosen)} />
      {ranked.length === 0 && <Notice tone="done" text={t('classes.none')} />}
      <MenuGroup>
        {ranked.slice(0, shownCount).map((each) => (
          <ClassRow key={each.lastLocalStart + each.title} turnout={each} measure={measure} fullBar={fullBar} />
        ))}
        {ranked.length > shownCount && (
          <Button kind="link" label={t('classes.more')} onPress={() => setShownCount(shownCount + MORE_SHOWN)} />
        )}
      </MenuGroup>
    </Section>
  );
}
