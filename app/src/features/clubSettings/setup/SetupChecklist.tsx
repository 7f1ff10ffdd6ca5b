import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { REQUIRED_SETUP_STEPS, type SetupStep } from '@padel/core/domain/clubSetup.ts';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/Icon';
import { ListCard, ListRow } from '../../../ui/layout/List';

export type ChecklistStep = SetupStep | 'photos';

export const SECTION_BY_STEP: Record<ChecklistStep, string> = {
  manager: 'team',
  contact: 'profile',
  pin: 'profile',
  courts: 'courts',
  hours: 'hours',
  prices: 'prices',
  photos: 'photos',
};

export function SetupChecklist({
  club,
  onOpenStep,
}: {
  club: ClubSettings;
  onOpenStep: (step: ChecklistStep) => void;
}) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {[...REQUIRED_SETUP_STEPS[club.kind], 'photos' as const].map((step) => {
        const isOptional = step === 'photos';
        const isComplete = isOptional
          ? club.photoIds.length > 0
          : !club.missingSteps.includes(step);
        const requirement = isOptional ? 'optional' : 'required';
        return (
          <ListRow
            key={step}
            leading={
              <Icon
                icon={isComplete ? CircleCheck : Circle}
                color={isComplete ? 'success' : 'textMuted'}
                size={24}
              />
            }
            label={t(`clubSettings.setup.steps.${step}`)}
            description={t(`clubSettings.setup.${isComplete ? 'done' : requirement}`)}
            isStrong={!isComplete}
            onPress={() => onOpenStep(step)}
          />
        );
      })}
    </ListCard>
  );
}
