import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { SLOT_COLORS } from '../../components/calendar/GridBlock';
import { WeekGrid } from '../../components/calendar/WeekGrid';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { localStartOf, today, wallClock } from '../../core/wallClock';
import { useClosures, useSchedule } from '../../hooks/sessions';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { USUAL_START } from './sessionForm';
import { SessionSheet } from './SessionSheet';

const NONE: Session[] = [];

function Legend(): ReactNode {
  const { t } = useTranslation();
  const entries = [
    [SLOT_COLORS.class, t('kind.class')],
    [SLOT_COLORS.event, t('kind.event')],
    [SLOT_COLORS.moved, t('moved')],
    [SLOT_COLORS.cancelled, t('cancelled')],
  ];

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3">
      {entries.map(([color, label]) => (
        <View key={color} className="flex-row items-center gap-1">
          <View className={`h-3 w-3 rounded-sm border border-glass ${color}`} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

export function ScheduleScreen({ navigation, route: { params } }: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { studioId } = params;
  const utcOffsetMin = useStudio(studioId).data?.utcOffsetMin;
  const monday = params.monday ?? mondayOf(today(utcOffsetMin));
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
      <Legend />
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
        utcOffsetMin={utcOffsetMin}
        closures={closures.data?.items}
        onWeekChange={(picked) => navigation.setParams({ monday: picked })}
        onSessionPress={manage}
        onCrowdPress={setCrowd}
        onSlotPress={addAt}
      />
      {!schedule.data?.length && (
        <View
          pointerEvents={schedule.error ? 'auto' : 'none'}
          className="absolute inset-x-12 top-1/3 rounded-2xl bg-canvas"
        >
          <Loaded from={schedule}>
            {() => <EmptyState icon="calendar-blank-outline" text={t('schedule.empty')} />}
          </Loaded>
        </View>
      )}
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
