import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { WEEKS_AHEAD } from '@eightcount/contract/rules/schedule';
import type { Studio } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitch } from '../../components/forms/picked';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { dateOf, today } from '../../core/wallClock';
import { useScheduleSession } from '../../hooks/sessions';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { EndDateField } from './EndDateField';
import { OfferFields, RoomField, SubjectFields, TeacherField, TimeFields } from './fields';
import { sessionForm, USUAL_START, type SessionValues } from './sessionForm';

function NewSessionForm({ navigation, route, studio }: ScreenProps<'NewSession'> & { studio: Studio }): ReactNode {
  const { t } = useTranslation('sessions');
  const schedule = useScheduleSession(studio.id);
  const form = useSchemaForm(sessionForm, {
    title: '',
    kind: 'class',
    level: 'open',
    localStart: `${addLocalDays(today(studio.utcOffsetMin), 1)}T${USUAL_START}`,
    durationMin: 60,
    repeatsWeekly: false,
    repeatsUntil: null,
    roomId: null,
    teacherId: null,
    capacity: 20,
    isPublic: true,
    ...route.params.draft,
  });
  const { control } = form;
  const [localStart, repeatsWeekly] = useWatch({ control, name: ['localStart', 'repeatsWeekly'] });

  async function save(values: SessionValues): Promise<void> {
    const { items } = await schedule.mutateAsync(values);
    showToast({ title: t('new.done', { count: items.length }), detail: values.title });
    navigation.popTo('Schedule', { studioId: studio.id, opensAt: values.localStart });
  }

  return (
    <FormScreen title={t('new.title')} form={form} submitLabel={t('new.submit')} onSubmit={save}>
      <SubjectFields control={control} />
      <TimeFields control={control} studio={studio} />
      <MenuGroup>
        <FormSwitch
          control={control}
          name="repeatsWeekly"
          label={t('series.repeats')}
          hint={t('series.repeatsHint', { weeks: WEEKS_AHEAD })}
        />
      </MenuGroup>
      {repeatsWeekly && <EndDateField control={control} name="repeatsUntil" minDate={dateOf(localStart)} />}
      <RoomField control={control} studio={studio} />
      <TeacherField control={control} studio={studio} />
      <OfferFields control={control} studio={studio} />
    </FormScreen>
  );
}

export function NewSessionScreen(props: ScreenProps<'NewSession'>): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <LoadedScreen title={t('new.title')} from={useStudio(props.route.params.studioId)}>
      {(studio) => <NewSessionForm {...props} studio={studio} />}
    </LoadedScreen>
  );
}
