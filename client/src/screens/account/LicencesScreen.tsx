import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { GUTTER, Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { Text } from '../../components/text/Text';
import licences from './licences.json';

const PACKAGES = licences
  .flatMap(({ copyrights, ...terms }) =>
    Object.entries(copyrights).map(([name, copyright]) => ({ name, copyright, ...terms })),
  )
  .sort((a, b) => (a.name < b.name ? -1 : 1));

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('account');
  const [opened, setOpened] = useState<(typeof PACKAGES)[number] | null>(null);

  const header = (
    <View className="gap-5 pb-2">
      <MenuGroup title={t('licences.data')}>
        <InfoRow icon="earth" label="GeoNames" detail={t('licences.geoNames')} />
        <InfoRow icon="shape-outline" label="Material Design Icons" detail={t('licences.icons')} />
      </MenuGroup>
      <Text variant="heading">{t('licences.software')}</Text>
    </View>
  );

  return (
    <Screen title={t('licences.title')} scrolls={false}>
      <FlashList
        data={PACKAGES}
        keyExtractor={(item) => item.name}
        renderItem={({ item }) => (
          <Card className="mb-2 px-4">
            <LinkRow label={item.name} detail={item.licence} onPress={() => setOpened(item)} />
          </Card>
        )}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
        ListHeaderComponent={header}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="strong">{opened.licence}</Text>
          {opened.copyright ? <Text>{opened.copyright}</Text> : null}
          <Text selectable variant="detail">
            {opened.text || t('licences.noText')}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
