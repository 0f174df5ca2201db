import { zodResolver } from '@hookform/resolvers/zod';
import i18n from 'i18next';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** For a value that the app fills in on the user's behalf. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

/** Ties an input to one field of a form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  const t = i18n.getFixedT(null, 'common', 'invalid');
  if (issue.input === undefined || issue.input === null || issue.input === '') return t('required');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('email');
  if (issue.code === 'invalid_type' && typeof issue.input === 'number') return t('wholeNumber');
  if (issue.code === 'too_small')
    return issue.origin === 'array' ? t('pickOne') : t('atLeast', { limit: issue.minimum });
  if (issue.code === 'too_big') return t(issue.origin === 'string' ? 'tooLong' : 'atMost', { limit: issue.maximum });
  return t('other');
}

/** A form that is checked by the schema that the server checks it by. */
export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues });
}
