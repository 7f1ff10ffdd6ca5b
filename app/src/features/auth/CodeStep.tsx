import { formatPhone } from '@padel/core/i18n/format.ts';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startSession } from '../../api/session';
import { useApiMutation } from '../../api/useApiMutation';
import { useForm } from '../../api/useForm';
import { useLanguage } from '../../state/language';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { TextField } from '../../ui/fields/TextField';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { findPendingCode, type SentCode, type StepFrame } from './codeSteps';
import { toSignInError } from './signInError';

const CODE_LENGTH = 6;

function ResendSection({ sentCode }: { sentCode: SentCode }) {
  const { phone, resendAfterSeconds } = sentCode;
  const { t } = useTranslation();
  const language = useLanguage();
  const [remainingSeconds, setRemainingSeconds] = useState(resendAfterSeconds);
  const [isFallback, setIsFallback] = useState(sentCode.isFallback);
  const codeRequest = useApiMutation('POST /auth/phone-codes', {
    onSuccess: (response) => {
      setRemainingSeconds(response.resendAfterSeconds);
      setIsFallback(response.isFallback);
    },
    onError: (error) => setRemainingSeconds(findPendingCode(error)?.resendAfterSeconds ?? 0),
  });
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds((remaining) => Math.max(0, remaining - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <>
      {isFallback ? <Notice message={t('auth.sentToTelegram')} /> : null}
      <Button
        variant="plain"
        label={
          remainingSeconds > 0
            ? t('auth.resendIn', { seconds: remainingSeconds })
            : t('auth.resend')
        }
        isDisabled={remainingSeconds > 0}
        isPending={codeRequest.isPending}
        onPress={() => codeRequest.sendRequest({ body: { phone, language } })}
      />
    </>
  );
}

type CodeStepProps = {
  Frame: StepFrame;
  routeKey: 'POST /auth/phone-sessions' | 'PUT /me/phone';
  submitLabel: string;
  sentCode: SentCode;
  onBack: () => void;
  onComplete?: () => void;
  children?: ReactNode;
};

/** Exchanges the code for a session through `routeKey`, and starts that session. */
export function CodeStep({
  Frame,
  routeKey,
  submitLabel,
  sentCode,
  onBack,
  onComplete,
  children,
}: CodeStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm(
    routeKey,
    { code: '' },
    { onSuccess: (session) => startSession(session).then(onComplete) },
  );

  function submitCode(code: string) {
    const body = { phone: sentCode.phone, code, language };
    return form.submitForm({ body });
  }

  function handleChange(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === form.values.code) return;
    form.updateValues({ code });
    if (code.length === CODE_LENGTH) void submitCode(code);
  }
  return (
    <Frame
      title={t('auth.enterCode')}
      onBack={onBack}
      footer={
        <PrimaryAction
          label={submitLabel}
          onPress={() => submitCode(form.values.code)}
          isPending={form.isPending}
          error={toSignInError(form.error)}
          isAvailableOffline
        />
      }
    >
      <Text color="textMuted">
        {t(sentCode.isUnconfirmed ? 'auth.codeUnconfirmed' : 'auth.codeSent', {
          phone: formatPhone(sentCode.phone),
        })}
      </Text>
      <TextField
        {...form.bindField('code')}
        onChange={handleChange}
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ResendSection sentCode={sentCode} />
      {children}
    </Frame>
  );
}
