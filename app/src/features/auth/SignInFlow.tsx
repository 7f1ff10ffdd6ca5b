import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConfig } from '../../api/account';
import { useLanguageChoice } from '../../components/fields/choices';
import { getInitData } from '../../platform/telegram';
import { Button } from '../../ui/Button';
import { ChipField } from '../../ui/fields/Chip';
import { Screen } from '../../ui/layout/Screen';
import { LegalLinks } from '../legal/LegalLinks';
import { OpenInTelegramButton } from '../telegram/OpenInTelegramButton';
import { AccessKeyStep } from './AccessKeyStep';
import { CodeStep } from './CodeStep';
import type { SentCode } from './codeSteps';
import { PhoneStep } from './PhoneStep';
import { TelegramSignInStep } from './TelegramSignInStep';
import { WelcomeBanner } from './WelcomeBanner';

export function SignInFlow({ banner = <WelcomeBanner /> }: { banner?: ReactNode }) {
  const { t } = useTranslation();
  const languageChoice = useLanguageChoice();
  const hasPhoneSignIn = useConfig().data?.hasPhoneSignIn ?? true;
  const [phone, setPhone] = useState('');
  const [sentCode, setSentCode] = useState<SentCode>();
  const [isEnteringKey, setIsEnteringKey] = useState(false);

  function handleCodeSent(code: SentCode) {
    setPhone(code.phone);
    setSentCode(code);
  }
  // Access keys are for the stores' reviewers, who use the phone app.
  const accessKeyButton = Platform.OS !== 'web' && (
    <Button variant="plain" label={t('auth.useAccessKey')} onPress={() => setIsEnteringKey(true)} />
  );
  if (isEnteringKey) return <AccessKeyStep onBack={() => setIsEnteringKey(false)} />;
  if (getInitData() || !hasPhoneSignIn)
    return <TelegramSignInStep>{accessKeyButton}</TelegramSignInStep>;
  if (sentCode)
    return (
      <CodeStep
        Frame={Screen}
        routeKey="POST /auth/phone-sessions"
        submitLabel={t('auth.signIn')}
        sentCode={sentCode}
        onBack={() => setSentCode(undefined)}
      />
    );
  return (
    <PhoneStep
      Frame={Screen}
      title={t('auth.signIn')}
      banner={banner}
      intro={t('auth.intro')}
      initialPhone={phone}
      onSent={handleCodeSent}
    >
      {Platform.OS === 'web' && <OpenInTelegramButton />}
      <ChipField {...languageChoice} />
      <LegalLinks />
      {accessKeyButton}
    </PhoneStep>
  );
}
