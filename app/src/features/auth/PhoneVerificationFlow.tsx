import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTelegramClient } from '../../platform/telegram';
import { Notice } from '../../ui/feedback/Notice';
import { CodeStep } from './CodeStep';
import type { SentCode, StepFrame } from './codeSteps';
import { ContactStep } from './ContactStep';
import { PhoneStep } from './PhoneStep';

type PhoneVerificationFlowProps = {
  Frame: StepFrame;
  onVerified?: () => void;
  onSkip: () => void;
  /** Appears below the first step. */
  children?: ReactNode;
};

/** Gives a Telegram-only account a phone number, by its Telegram contact or by a code. */
export function PhoneVerificationFlow(props: PhoneVerificationFlowProps) {
  const { t } = useTranslation();
  const [isEnteringNumber, setIsEnteringNumber] = useState(false);
  const [phone, setPhone] = useState('');
  const [sentCode, setSentCode] = useState<SentCode>();

  function handleCodeSent(code: SentCode) {
    setPhone(code.phone);
    setSentCode(code);
  }
  if (sentCode)
    return (
      <CodeStep
        Frame={props.Frame}
        // Outside Telegram the init data may come from another user's link, so the code links nothing.
        routeKey={getTelegramClient() ? 'PUT /me/phone' : 'POST /auth/phone-sessions'}
        submitLabel={t('common.continue')}
        sentCode={sentCode}
        onBack={() => setSentCode(undefined)}
        onComplete={props.onVerified}
      >
        <Notice message={t('phoneVerification.linkNotice')} />
      </CodeStep>
    );
  if (isEnteringNumber)
    return (
      <PhoneStep
        Frame={props.Frame}
        title={t('phoneVerification.title')}
        intro={t('phoneVerification.codeIntro')}
        initialPhone={phone}
        onSent={handleCodeSent}
        onBack={() => setIsEnteringNumber(false)}
      />
    );
  return (
    <ContactStep
      {...props}
      onCodeSent={handleCodeSent}
      onEnterNumber={() => setIsEnteringNumber(true)}
    />
  );
}
