import type { StyleId } from '@eightcount/contract/schemas/styles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/buttons/Chip';
import { StylePickerSheet } from '../../components/inputs/StylePicker';
import { useFormat } from '../../core/format';

export function StylesChip({ value, onChange }: { value: StyleId[]; onChange(value: StyleId[]): void }): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [first = t('allStyles'), ...others] = value.map(format.style);

  return (
    <>
      <Chip
        role="button"
        icon="tune-variant"
        label={others.length > 0 ? `${first} +${others.length}` : first}
        isSelected={value.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StylePickerSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
