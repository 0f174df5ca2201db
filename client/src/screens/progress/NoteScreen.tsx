import { noteFields } from '@eightcount/contract/schemas/progress';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/forms/typed';
import { Field } from '../../components/inputs/Field';
import { FormScreen } from '../../components/layout/FormScreen';
import { useSchemaForm } from '../../core/form';
import { useSaveNote } from '../../hooks/progress';
import type { ScreenProps } from '../../routes/params';
import { StarPicker } from './Stars';

export function NoteScreen({ route, navigation }: ScreenProps<'ProgressNote'>): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const { entry } = route.params;
  const form = useSchemaForm(noteFields, { note: entry?.note ?? '', rating: entry?.rating ?? undefined });
  const rating = useController({ control: form.control, name: 'rating' });
  const save = useSaveNote(entry?.id);

  return (
    <FormScreen
      title={t(entry ? 'note.edit' : 'note.add')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={(fields) => save.mutateAsync(fields).then(() => navigation.goBack())}
    >
      <Field label={t('note.rating')} error={rating.fieldState.error && t('note.pickRating')}>
        <StarPicker rating={rating.field.value} onChange={rating.field.onChange} />
      </Field>
      <FormText control={form.control} name="note" label={t('note.text')} hint={t('note.private')} multiline />
    </FormScreen>
  );
}
