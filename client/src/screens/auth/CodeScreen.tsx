import { CODE_LENGTH, CODE_RESEND_AFTER_SEC } from '@eightcount/contract/schemas/auth';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { CodeInput } from '../../components/inputs/CodeInput';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useNow } from '../../core/timers';
import { useRequestCode, useVerifyCode } from '../../hooks/auth';
import type { ScreenProps } from '../../routes/params';

function ResendButton({ email, onSent }: { email: string; onSent(): void }): ReactNode {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(() => new Date());
  const seconds = CODE_RESEND_AFTER_SEC - differenceInSeconds(useNow(1000), sentAt);

  function restart(): void {
    setSentAt(new Date());
    onSent();
  }

  if (seconds > 0)
    return (
      <Text variant="detail" className="text-center">
        {t('code.resendIn', { seconds })}
      </Text>
    );
  return (
    <>
      <FailureNotice error={requestCode.error} />
      <Button
        kind="link"
        label={t('code.resend')}
        isBusy={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: restart })}
      />
    </>
  );
}

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const verify = useVerifyCode();
  const [code, setCode] = useState('');

  function type(typed: string): void {
    if (verify.isPending || typed === code) return;
    setCode(typed);
    if (typed.length === CODE_LENGTH) verify.mutate({ email, code: typed });
    else verify.reset();
  }

  const footer = (
    <Button
      label={t('code.signIn')}
      isDisabled={code.length < CODE_LENGTH}
      isBusy={verify.isPending}
      onPress={() => verify.mutate({ email, code })}
    />
  );

  return (
    <Screen title={t('code.title')} footer={footer}>
      <Text>{t('code.sentTo', { email })}</Text>
      <CodeInput label={t('code.label')} value={code} onChange={type} />
      <FailureNotice error={verify.error} />
      <ResendButton email={email} onSent={() => type('')} />
    </Screen>
  );
}
