import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../core/form';
import type { Option } from '../buttons/Segments';
import { ChipsField } from '../inputs/ChipsField';
import { DateTimeField, type DateTimeFieldProps } from '../inputs/DateTimeField';
import { SelectField } from '../inputs/SelectField';
import { StylesField } from '../inputs/StylesField';
import { SwitchRow } from '../menus/rows';

interface WithOptions {
  options: (Option<unknown> & { detail?: string })[];
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output> & WithOptions): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <SelectField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output> & WithOptions): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <ChipsField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormStyles<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <StylesField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormDateTime<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output> & Pick<DateTimeFieldProps, 'mode' | 'minDate' | 'maxDate'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <DateTimeField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

/** A row for a `MenuGroup`. */
export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} detail={hint} isOn={field.value} onChange={field.onChange} />;
}
