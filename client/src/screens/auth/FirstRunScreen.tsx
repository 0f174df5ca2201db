import { userFields } from '@eightcount/contract/schemas/users';
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { FormText } from '../../components/forms/typed';
import { StylePicker } from '../../components/inputs/StylePicker';
import { Screen } from '../../components/layout/Screen';
import { Steps } from '../../components/layout/Steps';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Text } from '../../components/text/Text';
import { useBackButton } from '../../core/backButton';
import { useSchemaForm } from '../../core/form';
import { useSignOut } from '../../hooks/auth';
import { useUpdateMe } from '../../hooks/users';
import type { ScreenProps } from '../../routes/params';
import { PlaceField } from '../places/PlaceField';
import { RolePicker } from '../users/RolePicker';

const STEPS = ['name', 'styles', 'city', 'roles'] as const;
const firstRunFields = userFields.omit({ bio: true, language: true, timezone: true });

export function FirstRunScreen({ navigation }: ScreenProps<'FirstRun'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const units = ['us', 'uk'].includes(getLocales()[0].measurementSystem ?? '') ? 'mi' : 'km';
  const form = useSchemaForm(firstRunFields, {
    displayName: '',
    favStyles: [],
    city: '',
    lat: null,
    lng: null,
    roles: ['dancer'],
    units,
  });
  const [favStyles, city, roles] = useWatch({ control: form.control, name: ['favStyles', 'city', 'roles'] });
  const updateMe = useUpdateMe({ showsOwnFailure: true });
  const signOut = useSignOut();

  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? 'name';
  const stepBack = index > 0 ? (): void => setIndex(index - 1) : null;
  useBackButton(stepBack);

  async function next(): Promise<void> {
    if (await form.trigger('displayName')) setIndex(index + 1);
  }

  const finish = form.handleSubmit((fields) => updateMe.mutate({ ...fields, acceptsTerms: true }));
  const footer = (
    <>
      <FailureNotice error={updateMe.error} />
      {step === 'roles' ? (
        <>
          <Text variant="detail" className="text-center">
            {t('firstRun.termsNote')}
          </Text>
          <Button label={t('firstRun.finish')} isBusy={updateMe.isPending} onPress={finish} />
        </>
      ) : (
        <Button label={t('common:next')} onPress={next} />
      )}
    </>
  );

  return (
    <Screen title={t('firstRun.title')} onBack={stepBack ?? signOut.mutate} footer={footer}>
      <Steps count={STEPS.length} current={index} />
      <View className="gap-1">
        <Text variant="title">{t(`firstRun.${step}.title`)}</Text>
        <Text color="ink-faint">{t(`firstRun.${step}.text`)}</Text>
      </View>

      {step === 'name' && (
        <FormText
          control={form.control}
          name="displayName"
          label={t('firstRun.name.label')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={next}
        />
      )}
      {step === 'styles' && <StylePicker value={favStyles} onChange={(styles) => form.setValue('favStyles', styles)} />}
      {step === 'city' && (
        <PlaceField
          label={t('firstRun.city.label')}
          shown={city}
          onPick={({ name, lat, lng }) => form.reset({ ...form.getValues(), city: name, lat, lng })}
        />
      )}
      {step === 'roles' && (
        <>
          <RolePicker value={roles} onChange={(picked) => form.setValue('roles', picked)} />
          <MenuGroup>
            <LinkRow
              icon="file-document-outline"
              label={t('firstRun.terms')}
              onPress={() => navigation.navigate('Terms')}
            />
            <LinkRow
              icon="shield-lock-outline"
              label={t('firstRun.privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </MenuGroup>
        </>
      )}
    </Screen>
  );
}
