import { codeRequest } from '@eightcount/contract/schemas/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { FormEmail } from '../../components/forms/typed';
import { Screen } from '../../components/layout/Screen';
import { Logo } from '../../components/pictures/Logo';
import { Text } from '../../components/text/Text';
import { failureCode } from '../../core/failure';
import { useSchemaForm } from '../../core/form';
import { useRequestCode } from '../../hooks/auth';
import type { ScreenProps } from '../../routes/params';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(codeRequest, { email: '' });
  const requestCode = useRequestCode();

  const submit = form.handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSettled(_, error) {
        const refusal = error && failureCode(error);
        // "Too soon" means that a code is already on its way.
        if (!refusal || refusal === 'code_too_soon') navigation.navigate('Code', { email });
        else if (refusal === 'invalid_input') form.setError('email', { message: t('welcome.undeliverable') });
        else return;
        requestCode.reset();
      },
    }),
  );

  const footer = (
    <>
      <FailureNotice error={requestCode.error} />
      <Button label={t('welcome.send')} isBusy={requestCode.isPending} onPress={submit} />
    </>
  );

  return (
    <Screen title="" onBack={null} footer={footer}>
      <View className="grow items-center justify-center gap-2">
        <Logo size={148} />
        <Text variant="display" role="heading">
          Eightcount
        </Text>
        <Text color="ink-faint" className="text-center">
          {t('welcome.promise')}
        </Text>
      </View>
      <FormEmail
        control={form.control}
        name="email"
        label={t('welcome.email')}
        hint={t('welcome.hint')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
