import { sectionName, type NewSection, type SectionName } from '@eightcount/contract/schemas/training';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { FormText } from '../../components/forms/typed';
import { Sheet } from '../../components/layout/Sheet';
import { useSchemaForm } from '../../core/form';
import { usePorts } from '../../providers/ports';
import { spanTimecode } from './timecode';

interface Props {
  title: string;
  section: NewSection;
  onSave(name: SectionName): Promise<unknown>;
  onClose(): void;
}

export function SectionNameSheet({ title, section, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation(['training', 'common']);
  const { dialogs } = usePorts();
  const form = useSchemaForm(sectionName, { label: section.label });
  const { isDirty, isSubmitting } = form.formState;
  const [failure, setFailure] = useState<unknown>(null);
  const save = form.handleSubmit((name) => onSave(name).then(onClose, setFailure));

  async function close(): Promise<void> {
    if (!isDirty || (await dialogs.confirm(t('common:discard', { returnObjects: true })))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button label={t('common:save')} isBusy={isSubmitting} onPress={save} />}
    >
      <FormText
        control={form.control}
        name="label"
        label={t('sections.name')}
        hint={spanTimecode(section)}
        placeholder={t('sections.example')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <FailureNotice error={failure} />
    </Sheet>
  );
}
