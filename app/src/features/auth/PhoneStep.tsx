import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { useLanguage } from '../../state/language';
import { ChipField } from '../../ui/Chip';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { LegalLinks } from '../legal/LegalLinks';
import { useLanguageChoice } from '../profiles/choices';
import type { SentCode } from './CodeStep';
import { toSignInError } from './signInError';

export function PhoneStep({
  initialPhone,
  onSent,
}: {
  initialPhone: string;
  onSent: (sentCode: SentCode) => void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const languageChoice = useLanguageChoice();
  const form = useForm(
    'POST /auth/phone-codes',
    { phone: initialPhone },
    {
      onSuccess: onSent,
      // The code that was sent less than a minute ago can still be entered.
      onError: ({ code, details }) => {
        if (code === 'code_resend_too_soon')
          onSent({
            phone: String(details.phone),
            resendAfterSeconds: Number(details.retryAfterSeconds),
          });
      },
    },
  );
  const requestCode = () => form.submit({ body: { ...form.values, language } });

  return (
    <Screen
      title={t('auth.signIn')}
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
      <Text color="textMuted">{t('auth.intro')}</Text>
      <TextField
        {...form.bindField('phone')}
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        placeholder="555 12 34 56"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={requestCode}
      />
      <ChipField {...languageChoice} />
      <LegalLinks />
    </Screen>
  );
}
