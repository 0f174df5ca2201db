import type { Place } from '@eightcount/contract/schemas/places';
import type { NewStudio } from '@eightcount/contract/schemas/studios';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormText } from '../../components/forms/typed';
import { AS_IF_TYPED } from '../../core/form';
import type { Coordinates } from '../../ports/location';
import { PlaceField } from '../places/PlaceField';
import { CurrencyField } from './CurrencyField';
import { PinField } from './PinField';

interface Props {
  form: UseFormReturn<NewStudio, unknown, NewStudio>;
}

export const nameOfZone = (timezone: string): string => timezone.replace(/_/g, ' ');

export function ProfileFields({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation('studios');
  return (
    <>
      <FormText control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <FormText control={control} name="bio" label={t('form.bio')} hint={t('form.bioHint')} multiline />
    </>
  );
}

/** A city proposes the pin and, for a new studio, the time zone and the currency. */
export function PlaceFields({ form, isNew = false }: Props & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation('studios');
  const { control } = form;
  const { errors } = useFormState({ control });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const [city, setCity] = useState<string>();

  function setPin(pin: Coordinates): void {
    form.setValue('lat', pin.lat, AS_IF_TYPED);
    form.setValue('lng', pin.lng, AS_IF_TYPED);
  }

  function pickCity(place: Place): void {
    setCity([place.postcode, place.name].filter(Boolean).join(' '));
    setPin(place);
    if (!isNew) return;
    form.setValue('timezone', place.timezone, AS_IF_TYPED);
    form.setValue('currency', place.currency, AS_IF_TYPED);
  }

  return (
    <>
      <FormText
        control={control}
        name="address"
        label={t('form.address')}
        hint={t('form.addressHint')}
        autoComplete="street-address"
      />
      <PlaceField
        label={t(isNew ? 'form.city' : 'form.otherCity')}
        shown={city}
        error={errors.lat?.message}
        onPick={pickCity}
      />
      {(!isNew || city !== undefined) && <PinField value={{ lat, lng }} onChange={setPin} />}
    </>
  );
}

export function RegionFields({ form }: Props): ReactNode {
  const { t } = useTranslation('studios');
  const [timezone, currency] = useWatch({ control: form.control, name: ['timezone', 'currency'] });
  const { errors } = useFormState({ control: form.control });

  return (
    <>
      <PlaceField
        label={t('form.timezone')}
        hint={t('form.timezoneHint')}
        shown={nameOfZone(timezone)}
        onPick={(place) => form.setValue('timezone', place.timezone, AS_IF_TYPED)}
      />
      <CurrencyField
        label={t('form.currency')}
        hint={t('form.regionHint')}
        error={errors.currency?.message}
        value={currency}
        onChange={(code) => form.setValue('currency', code, AS_IF_TYPED)}
      />
    </>
  );
}

export function WindowField({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation('studios');
  return (
    <FormNumber
      control={control}
      name="cancelWindowHours"
      label={t('form.window')}
      hint={t('form.windowHint')}
      unit={t('form.hours')}
    />
  );
}
