import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/account';
import { useApiMutation } from '../../api/useApiMutation';
import { getTelegramClient } from '../../platform/telegram';
import { useLanguage } from '../../state/language';
import { showToast } from '../../state/overlays';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { buildCodeRequestOptions, type SentCode, type StepFrame } from './codeSteps';

type ContactStepProps = {
  Frame: StepFrame;
  onVerified?: () => void;
  /** The shared number has an account, so a code was sent to it. */
  onCodeSent: (sentCode: SentCode) => void;
  onEnterNumber: () => void;
  onSkip: () => void;
  children?: ReactNode;
};

export function ContactStep({
  Frame,
  onVerified,
  onCodeSent,
  onEnterNumber,
  onSkip,
  children,
}: ContactStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasPhoneSignIn = useConfig().data?.hasPhoneSignIn;
  const [isPending, startTransition] = useTransition();
  const codeRequest = useApiMutation('POST /auth/phone-codes', {
    ...buildCodeRequestOptions(onCodeSent),
    isErrorInline: true,
  });
  const verification = useApiMutation('PUT /me/telegram-contact', {
    isErrorInline: true,
    onSuccess: ({ phone, isCodeRequired }) =>
      isCodeRequired ? codeRequest.sendRequest({ body: { phone, language } }) : onVerified?.(),
  });

  async function shareContact() {
    const contactData = await getTelegramClient()
      ?.requestContact()
      .catch(() => undefined);
    if (contactData) await verification.sendRequest({ body: { contactData } });
    else showToast(t('phoneVerification.notShared'));
  }
  return (
    <Frame
      title={t('phoneVerification.title')}
      footer={
        <>
          <PrimaryAction
            label={t('phoneVerification.share')}
            onPress={() => startTransition(shareContact)}
            isPending={isPending}
            error={verification.error ?? codeRequest.error}
          />
          {hasPhoneSignIn && (
            <Button
              variant="plain"
              label={t('phoneVerification.useCode')}
              onPress={onEnterNumber}
            />
          )}
          <Button variant="plain" label={t('common.notNow')} onPress={onSkip} />
        </>
      }
    >
      <EmptyState
        icon={Phone}
        title={t('phoneVerification.reason')}
        message={t('phoneVerification.message')}
      />
      {children}
    </Frame>
  );
}
