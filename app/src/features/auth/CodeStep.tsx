import type { RouteResponse } from '@padel/core/contract/types.ts';
import { formatPhone } from '@padel/core/i18n/format.ts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startSession } from '../../api/session';
import { useApiMutation } from '../../api/useApiMutation';
import { useForm } from '../../api/useForm';
import { useLanguage } from '../../state/language';
import { Button } from '../../ui/Button';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { toSignInError } from './signInError';

export type SentCode = RouteResponse<'POST /auth/phone-codes'>;

const CODE_LENGTH = 6;

function ResendButton({ sentCode: { phone, resendAfterSeconds } }: { sentCode: SentCode }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [seconds, setSeconds] = useState(resendAfterSeconds);
  const resend = useApiMutation('POST /auth/phone-codes', {
    onSuccess: (response) => setSeconds(response.resendAfterSeconds),
  });
  useEffect(() => {
    const timer = setInterval(() => setSeconds((remaining) => Math.max(0, remaining - 1)), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Button
      variant="plain"
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      isDisabled={seconds > 0}
      isPending={resend.isPending}
      onPress={() => resend.send({ body: { phone, language } })}
    />
  );
}

export function CodeStep({ sentCode, onBack }: { sentCode: SentCode; onBack: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm('POST /auth/phone-sessions', { code: '' }, { onSuccess: startSession });
  const submitCode = (code: string) =>
    form.submit({ body: { phone: sentCode.phone, code, language } });

  function handleChange(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === form.values.code) return;
    form.updateValues({ code });
    if (code.length === CODE_LENGTH) void submitCode(code);
  }
  return (
    <Screen
      title={t('auth.enterCode')}
      onBack={onBack}
      footer={
        <PrimaryAction
          label={t('auth.signIn')}
          onPress={() => submitCode(form.values.code)}
          isPending={form.isPending}
          error={toSignInError(form.error)}
          isAvailableOffline
        />
      }
    >
      <Text color="textMuted">{t('auth.codeSent', { phone: formatPhone(sentCode.phone) })}</Text>
      <TextField
        {...form.bindField('code')}
        onChange={handleChange}
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ResendButton sentCode={sentCode} />
    </Screen>
  );
}
