import type { Place } from '@eightcount/contract/schemas/places';
import { userFields, type UserChanges } from '@eightcount/contract/schemas/users';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormStyles } from '../../components/forms/picked';
import { FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { AS_IF_TYPED, useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useMe, useUpdateMe } from '../../hooks/users';
import type { ScreenProps } from '../../routes/params';
import { PlaceField } from '../places/PlaceField';
import { RolePicker } from '../users/RolePicker';
import { OwnPicture } from './OwnPicture';

const profileFields = userFields.omit({ language: true, timezone: true, units: true });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { displayName, bio, favStyles, city, lat, lng, roles } = useMe();
  const form = useSchemaForm(profileFields, { displayName, bio, favStyles, city, lat, lng, roles });
  const [pickedCity, pickedRoles] = useWatch({ control: form.control, name: ['city', 'roles'] });
  const updateMe = useUpdateMe({ showsOwnFailure: true });

  function moveTo(place: Place): void {
    form.setValue('city', place.name, AS_IF_TYPED);
    form.setValue('lat', place.lat, AS_IF_TYPED);
    form.setValue('lng', place.lng, AS_IF_TYPED);
  }

  async function save(changes: UserChanges): Promise<void> {
    await updateMe.mutateAsync(changes);
    showToast({ title: t('profile.saved') });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('profile.title')} form={form} submitLabel={t('common:save')} onSubmit={save}>
      <OwnPicture />
      <FormText
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormText control={form.control} name="bio" label={t('profile.bio')} hint={t('profile.bioHint')} multiline />
      <FormStyles control={form.control} name="favStyles" label={t('profile.styles')} />
      <PlaceField label={t('profile.city')} shown={pickedCity} onPick={moveTo} />
      <RolePicker value={pickedRoles} onChange={(picked) => form.setValue('roles', picked, AS_IF_TYPED)} />
    </FormScreen>
  );
}
