import { newReport, REASONS_FOR, type NewReport } from '@eightcount/contract/schemas/community';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FormText } from '../../components/forms/typed';
import { Field } from '../../components/inputs/Field';
import { FormScreen } from '../../components/layout/FormScreen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { ChoiceRow, SwitchRow } from '../../components/menus/rows';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useBlock, useReport } from '../../hooks/community';
import type { ScreenProps } from '../../routes/params';
import { useAskToBlock } from './useAskToBlock';
import { useLeaveHidden } from './useLeaveHidden';

const KIND_OF_TARGET = { video: 'video', comment: 'comment', user: 'profile', studio: 'profile' } as const;

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation('community');
  const { targetKind, targetId, person, hiddenByBlock = [] } = route.params;
  const kind = KIND_OF_TARGET[targetKind];
  const form = useSchemaForm(newReport, { kind, targetId, reason: undefined, note: '' });
  const { field: reason, fieldState } = useController({ control: form.control, name: 'reason' });
  const [alsoBlocks, setAlsoBlocks] = useState(false);
  const report = useReport();
  const block = useBlock({ showsOwnFailure: true });
  const leaveHidden = useLeaveHidden();

  function leave(hasBlocked: boolean): void {
    leaveHidden(hasBlocked && person ? [targetId, person.id, ...hiddenByBlock] : [targetId]);
  }

  const askToBlock = useAskToBlock(() => leave(true));

  async function send(values: NewReport): Promise<void> {
    await report.mutateAsync(values);
    if (alsoBlocks && person) await block.mutateAsync(person.id);
    showToast({ title: t('report.sent'), detail: t('report.sentDetail') });
    leave(alsoBlocks);
  }

  return (
    <FormScreen title={t(`report.title.${kind}`)} form={form} submitLabel={t('report.send')} onSubmit={send}>
      <Field label={t('report.why')} hint={t('report.anonymous')} error={fieldState.error && t('report.pickReason')}>
        <MenuGroup>
          {REASONS_FOR[kind].map((each) => (
            <ChoiceRow
              key={each}
              label={t(`reasons.${each}`)}
              isChosen={each === reason.value}
              onPress={() => reason.onChange(each)}
            />
          ))}
        </MenuGroup>
      </Field>
      {person && (
        <MenuGroup>
          <SwitchRow
            label={t('block.also', { name: person.displayName })}
            detail={t('block.effect')}
            isOn={alsoBlocks}
            onChange={setAlsoBlocks}
          />
          <Button kind="link" label={t('block.only')} onPress={() => askToBlock(person)} />
        </MenuGroup>
      )}
      <FormText control={form.control} name="note" label={t('report.note')} multiline />
    </FormScreen>
  );
}
