import { WEEKS_AHEAD } from '@eightcount/contract/rules/schedule';
import { seriesEnd, type SeriesEnd } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Text } from '../../components/text/Text';
import { useSchemaForm } from '../../core/form';
import { today } from '../../core/wallClock';
import { useSeriesEnd, useSetSeriesEnd } from '../../hooks/sessions';
import type { ScreenProps } from '../../routes/params';
import { EndDateField } from './EndDateField';

function SeriesEndForm({ navigation, route, end }: ScreenProps<'SeriesEnd'> & { end: SeriesEnd }): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const setEnd = useSetSeriesEnd(route.params.sessionId);
  const form = useSchemaForm(seriesEnd, end);

  async function save(values: SeriesEnd): Promise<void> {
    await setEnd.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen title={t('series.repeats')} form={form} submitLabel={t('common:save')} onSubmit={save}>
      <Text>{t('series.repeatsHint', { weeks: WEEKS_AHEAD })}</Text>
      <EndDateField control={form.control} name="repeatsUntil" minDate={today()} />
    </FormScreen>
  );
}

export function SeriesEndScreen(props: ScreenProps<'SeriesEnd'>): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <LoadedScreen title={t('series.repeats')} from={useSeriesEnd(props.route.params.sessionId)}>
      {(end) => <SeriesEndForm {...props} end={end} />}
    </LoadedScreen>
  );
}
