import { addLocalDays } from '@eightcount/contract/rules/localDates';
import type { ImportKind } from '@eightcount/contract/schemas/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { ChoiceRow } from '../../components/menus/rows';
import { Text } from '../../components/text/Text';
import { showFailure } from '../../core/toast';
import { today } from '../../core/wallClock';
import { usePorts } from '../../providers/ports';

const KINDS = [
  { kind: 'timetable', icon: 'calendar-week-outline' },
  { kind: 'clients', icon: 'account-multiple-outline' },
] as const;

// Without it, Excel doesn't read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

export function ChooseStep({ value, onChange }: { value: ImportKind; onChange(kind: ImportKind): void }): ReactNode {
  const { t } = useTranslation('imports');
  const { documents } = usePorts();

  function shareTemplate(): void {
    const bytes = new TextEncoder().encode(
      BYTE_ORDER_MARK + t(`${value}.template`, { date: addLocalDays(today(), 90) }),
    );
    documents.shareFile({ name: t(`${value}.templateName`), mimeType: 'text/csv', bytes }).catch(showFailure);
  }

  return (
    <>
      <MenuGroup title={t('choose')}>
        {KINDS.map(({ kind, icon }) => (
          <ChoiceRow
            key={kind}
            icon={icon}
            label={t(`${kind}.label`)}
            detail={t(`${kind}.detail`)}
            isChosen={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </MenuGroup>
      <Section title={t('prepare')} note={t('saveAs')}>
        <Card className="gap-3 p-4">
          <Text>{t(`${value}.columns`)}</Text>
          <Text variant="detail">{t(`${value}.hint`)}</Text>
          <Button kind="outline" icon="export-variant" label={t('shareTemplate')} onPress={shareTemplate} />
        </Card>
      </Section>
    </>
  );
}
