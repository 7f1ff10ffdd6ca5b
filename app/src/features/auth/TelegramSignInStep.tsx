import { useAtomValue } from 'jotai';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageChoice } from '../../components/fields/choices';
import { getInitData } from '../../platform/telegram';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ChipField } from '../../ui/fields/Chip';
import { Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { LegalLinks } from '../legal/LegalLinks';
import { OpenInTelegramButton } from '../telegram/OpenInTelegramButton';
import { signInByTelegram, telegramSignInAtom } from '../telegram/signInByTelegram';
import { toSignInError } from './signInError';

/** Sign-in for a Mini App whose session failed or ended, and for a deployment with no phone codes. */
export function TelegramSignInStep({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const languageChoice = useLanguageChoice();
  const { isPending, error } = useAtomValue(telegramSignInAtom);
  return (
    <Screen
      title={t('auth.signIn')}
      footer={
        getInitData() ? (
          <PrimaryAction
            label={t(error ? 'common.retry' : 'auth.signIn')}
            onPress={signInByTelegram}
            isPending={isPending}
            error={toSignInError(error)}
            isAvailableOffline
          />
        ) : (
          <OpenInTelegramButton variant="primary" />
        )
      }
    >
      <EmptyState
        icon={Send}
        title={t('telegram.signInTitle')}
        message={t('telegram.signInMessage')}
      />
      {!getInitData() && <ChipField {...languageChoice} />}
      <LegalLinks />
      {children}
    </Screen>
  );
}
