import type { Me, Rating } from '@padel/core/contract/profiles.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useSport } from '../../api/account';
import { useForm } from '../../api/useForm';
import { useCityChoice, useHomeCityUpdate, useSportChoice } from '../../components/fields/choices';
import { updateDrafts, useDrafts } from '../../state/drafts';
import { updateLocation } from '../../state/location';
import { updatePreferences } from '../../state/preferences';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ChipField } from '../../ui/fields/Chip';
import { TextField } from '../../ui/fields/TextField';
import { Section } from '../../ui/layout/Layout';
import { RadioList } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { LegalLinks } from '../legal/LegalLinks';
import { Questionnaire } from '../ratings/Questionnaire';
import { RatingCard } from '../ratings/RatingCard';
import { PhoneVerificationFlow } from './PhoneVerificationFlow';

function NameStep({ me, onComplete }: { me: Me; onComplete: () => void }) {
  const { t } = useTranslation();
  const sportChoice = useSportChoice();
  const mainSport = useSport();
  const form = useForm('PATCH /me', { displayName: me.displayName ?? '', mainSport });

  async function saveName() {
    if (!(await form.submitForm({ body: form.values }))) return;
    updatePreferences({ sport: form.values.mainSport });
    onComplete();
  }
  return (
    <Screen
      title={t('onboarding.welcome')}
      footer={
        <PrimaryAction
          label={t('common.continue')}
          onPress={saveName}
          isPending={form.isPending}
          error={form.error}
        />
      }
    >
      <TextField
        {...form.bindField('displayName')}
        label={t('profile.name')}
        hint={t('onboarding.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={saveName}
      />
      <ChipField
        {...sportChoice}
        {...form.bindField('mainSport')}
        label={t('onboarding.mainSport')}
      />
      <Text color="textMuted">{t('onboarding.questionnaireIntro')}</Text>
    </Screen>
  );
}

function CityStep({
  rating,
  onComplete,
}: {
  rating: Rating;
  onComplete: (cityId: string | undefined) => void;
}) {
  const { t } = useTranslation();
  const cityChoice = useCityChoice();
  const [cityId = cityChoice.value, setCityId] = useState<string>();
  return (
    <Screen
      title={t('onboarding.yourLevel')}
      footer={<PrimaryAction label={t('common.continue')} onPress={() => onComplete(cityId)} />}
    >
      <RatingCard rating={rating} />
      <Text color="textMuted">{t('onboarding.ratingHint')}</Text>
      <Section title={t('onboarding.cityQuestion')}>
        <RadioList {...cityChoice} value={cityId} onChange={setCityId} />
      </Section>
    </Screen>
  );
}

/**
 * Saving the city completes onboarding, so it is saved here. Apple's guideline 5.1.1(iv) allows one
 * neutral button before the system's prompt, and no way to skip the prompt.
 */
function LocationStep({ cityId }: { cityId: string }) {
  const { t } = useTranslation();
  const update = useHomeCityUpdate();
  const saveCity = () => update.sendRequest({ body: { cityId } });
  return (
    <Screen
      title={t('onboarding.location')}
      onBack={null}
      footer={
        <PrimaryAction
          label={t('common.continue')}
          isPending={update.isPending}
          onPress={() => Promise.all([updateLocation({ shouldPrompt: true }), saveCity()])}
        />
      }
    >
      <EmptyState
        icon={MapPin}
        title={t('onboarding.locationTitle')}
        message={t('onboarding.locationMessage')}
      />
    </Screen>
  );
}

export default function OnboardingFlow({ me }: { me: Me }) {
  const { isPhoneSkipped, isNameConfirmed, cityId } = useDrafts();
  const config = useConfig();
  const [rating] = me.ratings;
  if (!me.phone && !rating && !isPhoneSkipped)
    return (
      <PhoneVerificationFlow Frame={Screen} onSkip={() => updateDrafts({ isPhoneSkipped: true })}>
        <LegalLinks />
      </PhoneVerificationFlow>
    );
  if (!me.displayName || (!rating && !isNameConfirmed))
    return <NameStep me={me} onComplete={() => updateDrafts({ isNameConfirmed: true })} />;
  if (!rating)
    return (
      <Questionnaire sport={me.mainSport} onExit={() => updateDrafts({ isNameConfirmed: false })} />
    );
  if (!config.data) return <PlaceholderScreen query={config} />;
  // A stored draft can name a city that has since been deactivated.
  const city = config.data.cities.find(({ id }) => id === cityId);
  if (city) return <LocationStep cityId={city.id} />;
  return <CityStep rating={rating} onComplete={(id) => updateDrafts({ cityId: id })} />;
}
