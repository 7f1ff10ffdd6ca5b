import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/account';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Notice } from '../../../ui/feedback/Notice';
import { QueryView } from '../../../ui/feedback/QueryView';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { getListingStage, STAGE_TONES } from '../ClubBadges';
import { PriceGapNotice } from '../prices/PriceGapNotice';
import { PinSheet } from '../profile/PinSheet';
import { type SectionProps, useClubSettings, useSectionOpener } from '../useClubSettings';
import { ApproveClubAction } from './ApproveClubAction';
import { type ChecklistStep, SECTION_BY_STEP, SetupChecklist } from './SetupChecklist';

function SetupStatus({ club }: { club: ClubSettings }) {
  const { t } = useTranslation();
  const stage = getListingStage(club);
  return (
    <>
      <Notice
        tone={STAGE_TONES[stage]}
        title={t(`clubSettings.stages.${stage}.title`)}
        message={t(`clubSettings.stages.${stage}.message`, { clubName: club.name })}
      />
      {club.kind === 'external' && (
        <Notice
          tone="neutral"
          title={t('clubSettings.external')}
          message={t('clubSettings.externalHint')}
        />
      )}
    </>
  );
}

export function SetupSection({ clubId }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSection = useSectionOpener();
  const isAdmin = useMe().data?.isAdmin;
  const query = useClubSettings(clubId);
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const openStep = (step: ChecklistStep) =>
    step === 'pin' ? setIsPlacingPin(true) : openSection(SECTION_BY_STEP[step]);

  function renderFooter(club: ClubSettings) {
    const [step] = club.missingSteps;
    if (step)
      return (
        <PrimaryAction
          label={t(`clubSettings.setup.steps.${step}`)}
          onPress={() => openStep(step)}
        />
      );
    if (club.status !== 'active') return isAdmin && <ApproveClubAction club={club} />;
    return (
      <PrimaryAction
        label={t('clubSettings.setup.openClubPage')}
        onPress={() => navigation.navigate('Club', { clubId })}
      />
    );
  }
  return (
    <ConsoleScreen
      title={t('clubSettings.setup.title')}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryView query={query}>
        {(club) => (
          <>
            <SetupStatus club={club} />
            <SetupChecklist club={club} onOpenStep={openStep} />
            <PriceGapNotice club={club} onOpenPrices={() => openSection('prices')} />
            {isPlacingPin && <PinSheet club={club} onClose={() => setIsPlacingPin(false)} />}
          </>
        )}
      </QueryView>
    </ConsoleScreen>
  );
}
