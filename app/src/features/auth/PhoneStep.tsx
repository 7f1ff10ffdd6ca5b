import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { useLanguage } from '../../state/language';
import { Button } from '../../ui/Button';
import { PhoneField } from '../../ui/fields/PhoneField';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import {
  buildCodeRequestOptions,
  findPendingCode,
  type SentCode,
  type StepFrame,
} from './codeSteps';
import { toSignInError } from './signInError';

type PhoneStepProps = {
  Frame: StepFrame;
  title: string;
  banner?: ReactNode;
  intro: string;
  initialPhone: string;
  onSent: (sentCode: SentCode) => void;
  onBack?: () => void;
  children?: ReactNode;
};

export function PhoneStep({
  Frame,
  title,
  banner,
  intro,
  initialPhone,
  onSent,
  onBack,
  children,
}: PhoneStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm(
    'POST /auth/phone-codes',
    { phone: initialPhone },
    buildCodeRequestOptions(onSent),
  );
  const pendingCode = findPendingCode(form.error);
  const requestCode = () => form.submitForm({ body: { ...form.values, language } });

  return (
    <Frame
      title={title}
      onBack={onBack}
      footer={
        <PrimaryAction
          label={t('auth.sendCode')}
          onPress={requestCode}
          isPending={form.isPending}
          error={toSignInError(form.error)}
          isAvailableOffline
        />
      }
    >
      {banner}
      <Text color="textMuted">{intro}</Text>
      <PhoneField
        {...form.bindField('phone')}
        hint={t('auth.phoneHint')}
        autoComplete="tel"
        onSubmitEditing={requestCode}
      />
      {pendingCode && <Button label={t('auth.haveCode')} onPress={() => onSent(pendingCode)} />}
      {children}
    </Frame>
  );
}
