import type { ImportedClass, ImportedClient, ImportProblem } from '@eightcount/contract/schemas/imports';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { GUTTER } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import type { ReadFile } from '../../hooks/imports';
import { ClassLineCard, PassLineCard, ProblemCard } from './lineCards';

type Line = ImportProblem | ImportedClass | ImportedClient;

export const countNew = ({ rows }: ReadFile): number => rows.filter(({ status }) => status === 'new').length;

function Verdict({ file }: { file: ReadFile }): ReactNode {
  const { t } = useTranslation('imports');
  const count = countNew(file);
  const skipped = file.rows.length - count;

  if (file.problems.length > 0) return <Notice tone="error" text={t('problems', { count: file.problems.length })} />;
  if (count === 0) return <Notice text={t('nothingNew')} />;
  const sentences = [t(`${file.kind}.ready`, { count }), skipped > 0 && t('skipped', { count: skipped })];
  return <Notice tone="done" text={sentences.filter(Boolean).join(' ')} />;
}

/** The file's problems or, once it has none, its rows as they were read. */
export function PreviewStep({
  file,
  currency,
  steps,
}: {
  file: ReadFile;
  currency: string;
  steps: ReactNode;
}): ReactNode {
  function cardOf(line: Line): ReactNode {
    if ('message' in line) return <ProblemCard problem={line} />;
    return 'email' in line ? <PassLineCard row={line} /> : <ClassLineCard row={line} currency={currency} />;
  }

  const header = (
    <View className="gap-5 pb-4">
      {steps}
      <Section title={file.name}>
        <Verdict file={file} />
      </Section>
    </View>
  );

  return (
    <FlashList<Line>
      data={file.problems.length > 0 ? file.problems : file.rows}
      renderItem={({ item }) => <View className="pb-3">{cardOf(item)}</View>}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
      ListHeaderComponent={header}
    />
  );
}
