import { STYLE_FAMILIES, STYLE_IDS, STYLES, type StyleId } from '@eightcount/contract/schemas/styles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../core/format';
import { toggled } from '../../core/toggled';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { Sheet } from '../layout/Sheet';
import { Text } from '../text/Text';

interface Props {
  value: StyleId[];
  onChange(value: StyleId[]): void;
}

export function StylePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View className="gap-3">
      {STYLE_FAMILIES.map((family) => (
        <View key={family}>
          <Text variant="label">{t(`styleFamily.${family}`)}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {STYLE_IDS.filter((id) => STYLES[id].family === family).map((id) => (
              <Chip
                key={id}
                label={format.style(id)}
                isSelected={value.includes(id)}
                onPress={() => onChange(toggled(value, id))}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

export function StylePickerSheet({ onClose, ...picker }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('done')} onPress={onClose} />
      <Button
        kind="link"
        label={t('clearChoice')}
        isDisabled={picker.value.length === 0}
        onPress={() => picker.onChange([])}
      />
    </>
  );
  return (
    <Sheet title={t('styles')} onClose={onClose} footer={footer}>
      <StylePicker {...picker} />
    </Sheet>
  );
}
