import type { Place } from '@eightcount/contract/schemas/places';
import type { NewStudio } from '@eightcount/contract/schemas/studios';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormText } from '../../components/forms/typed';
import type { Coordinates } from '../../ports/location';
import { PlaceField } from '../places/PlaceField';
import { CurrencyField } from './CurrencyField';
import { PinField } from './PinField';

interface Props {
  form: UseFormReturn<NewStudio, unknown, NewStudio>;
  isNew?: boolean;
}

/** All that a studio is asked, when it opens and later. Its city proposes the pin, the time zone and the currency. */
export function StudioFields({ form, isNew = false }: Props): ReactNode {
  const { t } = useTranslation('studios');
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [lat, lng, timezone, currency] = useWatch({ control, name: ['lat', 'lng', 'timezone', 'currency'] });
  const [city, setCity] = useState<string>();
  const hasPlace = timezone !== '';
  const asTyped = { shouldDirty: true, shouldValidate: isSubmitted };

  function setPin(pin: Coordinates): void {
    form.setValue('lat', pin.lat, asTyped);
    form.setValue('lng', pin.lng, asTyped);
  }

  function pickCity(place: Place): void {
    setCity([place.postcode, place.name].filter(Boolean).join(' '));
    setPin(place);
    if (!isNew) return;
    form.setValue('timezone', place.timezone, asTyped);
    form.setValue('currency', place.currency, asTyped);
  }

  return (
    <>
      <FormText control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <FormText control={control} name="bio" label={t('form.bio')} hint={t('form.bioHint')} multiline />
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
      {hasPlace && (
        <>
          <PinField value={{ lat, lng }} onChange={setPin} />
          <PlaceField
            label={t('form.timezone')}
            hint={t('form.timezoneHint')}
            shown={timezone.replace(/_/g, ' ')}
            onPick={(place) => form.setValue('timezone', place.timezone, asTyped)}
          />
          <CurrencyField
            label={t('form.currency')}
            hint={t('form.regionHint')}
            error={errors.currency?.message}
            value={currency}
            onChange={(code) => form.setValue('currency', code, asTyped)}
          />
          <FormNumber
            control={control}
            name="cancelWindowHours"
            label={t('form.window')}
            hint={t('form.windowHint')}
            unit={t('form.hours')}
          />
        </>
      )}
    </>
  );
}
