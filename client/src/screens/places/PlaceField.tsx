import type { Place } from '@eightcount/contract/schemas/places';
import { useState, type ReactNode } from 'react';
import type { FieldFrame } from '../../components/inputs/Field';
import { PickerField } from '../../components/inputs/PickerField';
import { PlaceSheet } from './PlaceSheet';

export function PlaceField({
  onPick,
  ...field
}: FieldFrame & { shown?: string; onPick(place: Place): void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField {...field} icon="map-marker-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <PlaceSheet onPick={onPick} onClose={() => setIsOpen(false)} />}
    </>
  );
}
