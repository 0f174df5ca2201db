import { parseMoney } from '@eightcount/contract/rules/money';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../core/form';
import { useFormat } from '../../core/format';
import { Field } from '../inputs/Field';
import { TextBox, type TextBoxProps } from '../inputs/TextBox';

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...input
}: FieldProps<Values, Output> & TextBoxProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <TextBox {...input} ref={ref} value={value ?? ''} onChangeText={onChange} />
    </Field>
  );
}

export function FormEmail<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & TextBoxProps,
): ReactNode {
  return <FormText keyboardType="email-address" autoCapitalize="none" autoCorrect={false} {...props} />;
}

interface NumericProps extends Pick<TextBoxProps, 'unit' | 'keyboardType'> {
  read(typed: string): number;
  write(value: number): string;
  errorText?: string;
}

/** Shows the text as it was typed, and gives the form its number: null if empty, NaN if unreadable. */
function FormNumeric<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  read,
  write,
  errorText,
  ...input
}: FieldProps<Values, Output> & NumericProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [text, setText] = useState(typeof value === 'number' ? write(value) : '');

  function type(typed: string): void {
    setText(typed);
    onChange(typed.trim() === '' ? null : read(typed));
  }

  return (
    <Field label={input.label} hint={hint} error={error && (errorText ?? error.message)}>
      <TextBox {...input} ref={ref} value={text} onChangeText={type} />
    </Field>
  );
}

export function FormNumber<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { unit?: string },
): ReactNode {
  return <FormNumeric {...props} keyboardType="number-pad" read={Number} write={String} />;
}

/** People type 15,00 or 15.00, and the form holds 1500. */
export function FormMoney<Values extends FieldValues, Output>({
  currency,
  ...props
}: FieldProps<Values, Output> & { currency: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const write = (cents: number): string => format.typedAmount(cents, currency);

  return (
    <FormNumeric
      {...props}
      unit={currency}
      keyboardType="decimal-pad"
      read={(typed) => Number(parseMoney(typed, currency))}
      write={write}
      errorText={t('invalid.amount', { example: write(1500) })}
    />
  );
}
