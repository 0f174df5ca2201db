import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FormDateTime } from '../../components/forms/picked';
import type { FieldProps } from '../../core/form';

/** The day when a series ends, which may be left open. */
export function EndDateField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'> & { minDate: string },
): ReactNode {
  const { t } = useTranslation('sessions');
  const {
    field: { value, onChange },
  } = useController({ control: props.control, name: props.name });

  return (
    <View>
      <FormDateTime {...props} mode="date" label={t('series.endDate')} hint={value ? undefined : t('series.endHint')} />
      {value ? <Button kind="link" label={t('series.clearEnd')} onPress={() => onChange(null)} /> : null}
    </View>
  );
}
