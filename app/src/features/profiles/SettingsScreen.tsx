import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { signOut } from '../../api/signOut';
import {
  useCityChoice,
  useHomeCityUpdate,
  useLanguageChoice,
} from '../../components/fields/choices';
import { getInitData } from '../../platform/telegram';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { requestLocation, useDistances } from '../../state/location';
import { confirmAction } from '../../state/overlays';
import { ChipField } from '../../ui/fields/Chip';
import { SelectField } from '../../ui/fields/Select';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { LegalLinks } from '../legal/LegalLinks';
import { PrivacySettings } from '../privacy/PrivacySettings';
import { TelegramSettings } from '../telegram/TelegramSettings';
import { useQueuedScores } from '../tournaments/scoreQueue';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe().data;
  const languageChoice = useLanguageChoice();
  const cityChoice = useCityChoice();
  const homeCityUpdate = useHomeCityUpdate();
  const { hasLocation } = useDistances();
  const scoreCount = useQueuedScores().pendingScores.length;

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('settings.signOutTitle'),
      message:
        scoreCount > 0
          ? t('tournaments.scores.signOutWarning', { scoreCount })
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await signOut();
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }
  return (
    <Screen title={t('settings.title')}>
      <ListCard>
        <ListRow
          icon={UserRound}
          label={t('profile.edit')}
          description={joinDetails(me?.displayName, me?.phone && formatPhone(me.phone))}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={Bell}
          label={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {!hasLocation && (
          <ListRow icon={MapPin} label={t('courts.showDistances')} onPress={requestLocation} />
        )}
      </ListCard>
      <ChipField {...languageChoice} />
      <SelectField
        options={cityChoice.options}
        label={t('cities.home')}
        hint={t('cities.homeHint')}
        value={me?.cityId ?? undefined}
        onChange={(cityId) =>
          void homeCityUpdate.sendRequest({ body: { cityId, expected: { cityId: me?.cityId } } })
        }
      />
      <TelegramSettings />
      <PrivacySettings />
      {/* Telegram signs in again at every launch. */}
      {!getInitData() && (
        <ListCard>
          <ListRow
            icon={LogOut}
            label={t('settings.signOut')}
            color="danger"
            onPress={confirmSignOut}
          />
        </ListCard>
      )}
      <LegalLinks />
    </Screen>
  );
}
