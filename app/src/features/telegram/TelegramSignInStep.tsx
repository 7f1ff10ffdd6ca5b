import { useAtomValue } from 'jotai';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { getInitData } from '../../platform/telegram';
import { ChipField } from '../../ui/Chip';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/StateViews';
import { toSignInError } from '../auth/signInError';
import { LegalLinks } from '../legal/LegalLinks';
import { useLanguageChoice } from '../profiles/choices';
import { OpenInTelegramButton } from './OpenInTelegramButton';
import { signInByTelegram, telegramSignInAtom } from './signInByTelegram';

/** Sign-in for a Mini App whose session failed or ended, and for a deployment with no phone codes. */
export function TelegramSignInStep() {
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
    </Screen>
  );
}
