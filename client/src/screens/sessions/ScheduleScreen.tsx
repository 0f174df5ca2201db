import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { SLOT_COLORS } from '../../components/calendar/GridBlock';
import { WeekGrid } from '../../components/calendar/WeekGrid';
import { WeekPlaceholder } from '../../components/calendar/WeekPlaceholder';
import { Legend } from '../../components/charts/Legend';
import { Screen } from '../../components/layout/Screen';
import { useFormat } from '../../core/format';
import { localStartOf, today, wallClock } from '../../core/wallClock';
import { useClosures, useSchedule } from '../../hooks/sessions';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { USUAL_START } from './sessionForm';
import { SessionSheet } from './SessionSheet';

const NONE: Session[] = [];

function SlotLegend(): ReactNode {
  const { t } = useTranslation();
  const entries = [
    { color: SLOT_COLORS.class, label: t('kind.class') },
    { color: SLOT_COLORS.event, label: t('kind.event') },
    { color: SLOT_COLORS.moved, label: t('moved') },
    { color: SLOT_COLORS.cancelled, label: t('cancelled') },
  ];
  return <Legend entries={entries} />;
}

export function ScheduleScreen({ navigation, route: { params } }: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { studioId, opensAt } = params;
  const utcOffsetMin = useStudio(studioId).data?.utcOffsetMin;
  const thisMonday = mondayOf(today(utcOffsetMin));
  const monday = opensAt ? mondayOf(opensAt) : thisMonday;
  const schedule = useSchedule(studioId, { firstDay: monday, lastDay: addLocalDays(monday, 6) });
  const closures = useClosures(studioId);
  const [crowd, setCrowd] = useState(NONE);

  const manage = ({ id }: Session): void => navigation.navigate('ManageSession', { sessionId: id });

  function addAt(localStart: string): void {
    const isAhead = localStart > wallClock(new Date(), utcOffsetMin);
    navigation.navigate('NewSession', { studioId, draft: isAhead ? { localStart } : {} });
  }

  const footer = (
    <>
      <SlotLegend />
      <Button icon="plus" label={t('new.title')} onPress={() => addAt(`${monday}T${USUAL_START}`)} />
    </>
  );

  return (
    <Screen
      title={t('schedule.title')}
      scrolls={false}
      footer={footer}
      actions={
        <Button
          kind="link"
          icon="calendar-remove-outline"
          label={t('closures.title')}
          onPress={() => navigation.navigate('Closures', { studioId })}
        />
      }
    >
      <WeekGrid
        sessions={schedule.data ?? NONE}
        monday={monday}
        opensAt={opensAt}
        utcOffsetMin={utcOffsetMin}
        closures={closures.data?.items}
        onWeekChange={(picked) => navigation.setParams({ opensAt: picked === thisMonday ? undefined : picked })}
        onSessionPress={manage}
        onCrowdPress={setCrowd}
        onSlotPress={addAt}
      />
      {!schedule.data?.length && <WeekPlaceholder from={schedule} emptyText={t('schedule.empty')} />}
      {crowd[0] && (
        <SessionSheet
          title={format.day(localStartOf(crowd[0]))}
          sessions={crowd}
          onPick={manage}
          onClose={() => setCrowd(NONE)}
        />
      )}
    </Screen>
  );
}
