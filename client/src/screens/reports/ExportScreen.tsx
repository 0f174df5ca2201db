import {
  exportKind,
  separator as separators,
  type ExportKind,
  type Separator,
} from '@eightcount/contract/schemas/reports';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { useLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { ChipsField } from '../../components/inputs/ChipsField';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { ChoiceRow } from '../../components/menus/rows';
import type { IconName } from '../../components/text/Icon';
import { today } from '../../core/wallClock';
import { useShareExport } from '../../hooks/reports';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { PeriodPicker } from './PeriodPicker';
import { periodNamed } from './periods';

const ICONS: Record<ExportKind, IconName> = {
  rosters: 'format-list-bulleted',
  attendance: 'account-check-outline',
  clients: 'account-group-outline',
  payments: 'cash-multiple',
  teaching: 'human-male-board',
};

function ExportForm({ studio }: { studio: Studio }): ReactNode {
  const { t } = useTranslation('reports');
  const { decimalSeparator } = useLocales()[0];
  const studioToday = today(studio.utcOffsetMin);
  const [kind, setKind] = useState<ExportKind>('rosters');
  const [period, setPeriod] = useState(periodNamed('thisMonth', studioToday));
  const [separator, setSeparator] = useState<Separator>(decimalSeparator === ',' ? 'semicolon' : 'comma');
  const share = useShareExport(studio.id);

  const fileName = `${t(`export.${kind}.file`)}_${period.range.from}_${period.range.to}.csv`;
  const footer = (
    <>
      <FailureNotice error={share.error} />
      <Button
        icon="export-variant"
        label={t('export.share')}
        isBusy={share.isPending}
        onPress={() => share.mutate({ ...period.range, kind, separator, fileName })}
      />
    </>
  );

  return (
    <Screen title={t('export.title')} footer={footer}>
      <PeriodPicker period={period} today={studioToday} onChange={setPeriod} />
      <MenuGroup>
        {exportKind.options.map((each) => (
          <ChoiceRow
            key={each}
            icon={ICONS[each]}
            label={t(`export.${each}.name`)}
            detail={t(`export.${each}.detail`)}
            isChosen={each === kind}
            onPress={() => setKind(each)}
          />
        ))}
      </MenuGroup>
      <ChipsField
        label={t('export.separator')}
        options={separators.options.map((value) => ({ value, label: t(`export.${value}`) }))}
        value={separator}
        onChange={(chosen) => setSeparator(chosen)}
      />
    </Screen>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <LoadedScreen title={t('export.title')} from={useStudio(route.params.studioId)}>
      {(studio) => <ExportForm studio={studio} />}
    </LoadedScreen>
  );
}
