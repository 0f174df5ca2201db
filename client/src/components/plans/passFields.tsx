import { planKind } from '@eightcount/contract/schemas/plans';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips } from '../forms/picked';
import { Field } from '../inputs/Field';
import { TextBox } from '../inputs/TextBox';
import { MenuGroup } from '../menus/MenuGroup';
import { SwitchRow } from '../menus/rows';
import type { FieldProps } from '../../core/form';

export const USUAL_CREDITS = 10;

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'label'>;

export function FormKind<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('plans');
  const options = planKind.options.map((value) => ({ value, label: t(`kind.${value}`) }));
  return <FormChips {...props} label={t('field.kind')} options={options} />;
}

/** Null means unlimited, and only the switch sets it. An emptied box counts as 0, which the form refuses. */
export function FormCredits<Values extends FieldValues, Output>({ control, name }: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'field' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const isUnlimited = value === null;

  return (
    <>
      <MenuGroup>
        <SwitchRow
          icon="infinity"
          label={t('unlimited')}
          isOn={isUnlimited}
          onChange={(isOn) => onChange(isOn ? null : USUAL_CREDITS)}
        />
      </MenuGroup>
      {!isUnlimited && (
        <Field label={t('credits')} hint={t('creditsHint')} error={fieldState.error?.message}>
          <TextBox
            ref={ref}
            label={t('credits')}
            keyboardType="number-pad"
            maxLength={4}
            value={value === 0 ? '' : String(value)}
            onChangeText={(typed) => onChange(Number.parseInt(typed, 10) || 0)}
          />
        </Field>
      )}
    </>
  );
}
