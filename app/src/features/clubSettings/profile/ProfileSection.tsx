import { formatCoordinates } from '@padel/core/domain/coordinates.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { ClubSettingsScreen } from '../ClubSettingsScreen';
import type { SectionProps } from '../useClubSettings';
import { DetailsSheet } from './DetailsSheet';
import { PinSheet } from './PinSheet';
import { POLICY_FIELDS, PolicySheet } from './PolicySheet';
import { TimeZoneSheet } from './TimeZoneSheet';

const POLICY_SWITCHES = ['chargesLateCancellations', 'avoidsGaps'] as const;

const SHEETS = {
  details: DetailsSheet,
  pin: PinSheet,
  timeZone: TimeZoneSheet,
  policy: PolicySheet,
};

export function ProfileSection(props: SectionProps) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheetName && SHEETS[sheetName];
  const openDetails = () => setSheetName('details');
  const notSetText = t('clubSettings.profile.notSet');
  return (
    <ClubSettingsScreen
      {...props}
      title={t('clubSettings.profile.title')}
      renderFooter={({ isPinPlaced }) => (
        <PrimaryAction
          label={t(isPinPlaced ? 'clubSettings.profile.edit' : 'clubSettings.setup.steps.pin')}
          onPress={() => setSheetName(isPinPlaced ? 'details' : 'pin')}
        />
      )}
    >
      {(club) => (
        <>
          <ListCard>
            <ListRow
              icon={Store}
              label={club.name}
              description={club.address}
              isStrong
              onPress={openDetails}
            />
            <ListRow
              icon={Phone}
              label={t('auth.phone')}
              description={joinDetails(
                club.phone ? formatPhone(club.phone) : notSetText,
                club.isPhoneHidden && t('clubSettings.profile.phoneHidden'),
              )}
              onPress={openDetails}
            />
            <ListRow
              icon={Globe}
              label={t('courts.website')}
              description={club.websiteUrl ?? notSetText}
              onPress={openDetails}
            />
          </ListCard>
          <Section title={t('clubSettings.profile.location')}>
            <ListCard>
              <ListRow
                icon={MapPin}
                label={t('clubSettings.pin.title')}
                description={club.isPinPlaced ? formatCoordinates(club) : notSetText}
                onPress={() => setSheetName('pin')}
              />
              <ListRow
                icon={Clock}
                label={t('clubSettings.timeZone.title')}
                description={club.timeZone}
                onPress={() => setSheetName('timeZone')}
              />
            </ListCard>
          </Section>
          <Section title={t('clubSettings.policy.title')}>
            <ListCard>
              {POLICY_FIELDS.map((name) => (
                <ListRow
                  key={name}
                  label={t(`clubSettings.policy.${name}`)}
                  trailing={<Text variant="bodyStrong">{club[name]}</Text>}
                  onPress={() => setSheetName('policy')}
                />
              ))}
              {POLICY_SWITCHES.map((name) => (
                <ListRow
                  key={name}
                  label={t(`clubSettings.policy.${name}`)}
                  trailing={
                    <Text variant="bodyStrong">
                      {t(`clubSettings.policy.${club[name] ? 'yes' : 'no'}`)}
                    </Text>
                  }
                  onPress={() => setSheetName('policy')}
                />
              ))}
            </ListCard>
          </Section>
          {OpenSheet && <OpenSheet club={club} onClose={() => setSheetName(undefined)} />}
        </>
      )}
    </ClubSettingsScreen>
  );
}
