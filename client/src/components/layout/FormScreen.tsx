import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../core/confirm';
import { Button } from '../buttons/Button';
import { FailureNotice, Notice } from '../feedback/Notice';
import { Screen, type ScreenProps } from './Screen';

interface Props<Values extends FieldValues, Output> extends Pick<ScreenProps, 'title' | 'actions' | 'children'> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Saves, then leaves the screen. If it rejects, the form says why and keeps what was typed. */
  onSubmit(values: Output): Promise<unknown>;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  ...screen
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<unknown>(null);
  const isSaving = useRef(false);
  useDiscardGuard(() => isDirty && !isSaving.current);

  async function save(values: Output): Promise<void> {
    setFailure(null);
    isSaving.current = true;
    await onSubmit(values).catch(setFailure);
    isSaving.current = false;
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <Notice tone="error" text={t('invalid.form')} />
      ) : (
        <FailureNotice error={failure} />
      )}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={() => form.handleSubmit(save)()} />
    </>
  );
  return <Screen {...screen} footer={footer} />;
}
