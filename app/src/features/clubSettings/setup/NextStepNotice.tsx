import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useColors } from '../../../ui/theme';
import { useSectionOpener } from '../useClubSettings';
import { SECTION_BY_STEP } from './SetupChecklist';

export function NextStepNotice({
  club,
  currentSection,
}: {
  club: ClubSettings;
  currentSection: string | undefined;
}) {
  const { t } = useTranslation();
  const { primarySubtle } = useColors();
  const openSection = useSectionOpener();
  const [step] = club.missingSteps;
  const section = step ? SECTION_BY_STEP[step] : 'setup';
  if (section === currentSection) return null;
  return (
    <ListCard style={{ backgroundColor: primarySubtle }}>
      <ListRow
        icon={ListChecks}
        color="primary"
        isStrong
        label={step ? t(`clubSettings.setup.steps.${step}`) : t('clubSettings.setup.complete')}
        description={
          step
            ? t('clubSettings.setup.nextStep', { stepCount: club.missingSteps.length })
            : t('clubSettings.stages.ready.title')
        }
        onPress={() => openSection(section)}
      />
    </ListCard>
  );
}
