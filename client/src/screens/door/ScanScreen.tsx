import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useRoster } from '../../hooks/door';
import type { ScreenProps } from '../../routes/params';
import { DoorCamera } from './DoorCamera';
import { DoorSummary } from './DoorSummary';
import { ScanActions } from './ScanActions';
import { ScanVerdict } from './ScanVerdict';
import { useScanner } from './useScanner';

export function ScanScreen({ route: { params }, navigation }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation('door');
  const roster = useRoster(params.sessionId).data;
  const scanner = useScanner(params.sessionId);
  const { result } = scanner;

  const footer = result ? (
    <ScanActions scanner={scanner} result={result} />
  ) : (
    <Button
      kind="quiet"
      icon="format-list-checks"
      label={t('scan.useList')}
      onPress={() => navigation.popTo('Roster', params)}
    />
  );

  return (
    <Screen title={t('scan.title')} footer={footer} scrolls={false}>
      <View className="flex-1 gap-3 px-4 pb-3 pt-2">
        {roster && <DoorSummary roster={roster} />}
        <DoorCamera onCode={scanner.onCode}>
          {result ? (
            <ScanVerdict result={result} />
          ) : (
            <View className="rounded-2xl bg-scrim p-4">
              <Text variant="strong" color="white" className="text-center">
                {t(scanner.isChecking ? 'scan.checking' : 'scan.hint')}
              </Text>
            </View>
          )}
        </DoorCamera>
      </View>
    </Screen>
  );
}
