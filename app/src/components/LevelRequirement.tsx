import {
  findIneligibilityReason,
  LEVEL_STEP_MILLI,
  type LevelRequirement,
  MAX_RATING_MILLI,
  MIN_RATING_MILLI,
} from '@padel/core/domain/ratingScale.ts';
import type { Sport } from '@padel/core/enums.ts';
import { formatLevelRange } from '@padel/core/i18n/eventTexts.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
// The level limits that matches and tournaments share: their form fields and their effect on joining.
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../api/RequestError';
import { Stepper } from '../ui/fields/Stepper';
import { SwitchRow } from '../ui/fields/SwitchRow';
import { Row, Stack } from '../ui/layout/Layout';
import { ListCard } from '../ui/layout/List';
import { StatusText } from '../ui/StatusText';
import { Text } from '../ui/Text';
import { useOwnRating } from './useOwnRating';

type LevelRange = Omit<LevelRequirement, 'isVerifiedOnly'>;

export function LevelRangeFields({
  value,
  onChange,
}: {
  value: LevelRange;
  onChange: (change: Partial<LevelRange>) => void;
}) {
  const { t } = useTranslation();
  const stepper = { step: LEVEL_STEP_MILLI, formatValue: formatRating };
  return (
    <Row gap={16} align="flex-end">
      <Stack isFlexible>
        <Stepper
          {...stepper}
          label={t('level.min')}
          min={MIN_RATING_MILLI}
          max={value.maxRatingMilli}
          value={value.minRatingMilli}
          onChange={(minRatingMilli) => onChange({ minRatingMilli })}
        />
      </Stack>
      <Stack isFlexible>
        <Stepper
          {...stepper}
          label={t('level.max')}
          min={value.minRatingMilli}
          max={MAX_RATING_MILLI}
          value={value.maxRatingMilli}
          onChange={(maxRatingMilli) => onChange({ maxRatingMilli })}
        />
      </Stack>
    </Row>
  );
}

export function LevelRequirementFields({
  value,
  onChange,
}: {
  value: LevelRequirement;
  onChange: (change: Partial<LevelRequirement>) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <LevelRangeFields value={value} onChange={onChange} />
      <ListCard>
        <SwitchRow
          label={t('level.verifiedOnly')}
          description={t('level.verifiedOnlyHint')}
          value={value.isVerifiedOnly}
          onChange={(isVerifiedOnly) => onChange({ isVerifiedOnly })}
        />
      </ListCard>
    </>
  );
}

/** One line with `lead` and the level range, and another if only verified players may join. */
export function LevelTerms({ lead, requirement }: { lead: string; requirement: LevelRequirement }) {
  const { t } = useTranslation();
  return (
    <>
      <Row gap={0} isWrapping>
        {lead ? <Text variant="captionStrong">{`${lead} · `}</Text> : null}
        <Text variant="caption">{formatLevelRange(t, requirement)}</Text>
      </Row>
      {requirement.isVerifiedOnly && (
        <StatusText color="primary" icon={BadgeCheck} label={t('level.verifiedOnly')} />
      )}
    </>
  );
}

/** Returns the error with which the server would refuse the signed-in player, if any. */
export function useIneligibility(
  requirement: LevelRequirement & { sport: Sport },
): RequestError | undefined {
  const rating = useOwnRating(requirement.sport);
  const reason = findIneligibilityReason(rating, requirement);
  const { minRatingMilli, maxRatingMilli } = requirement;
  return (
    reason &&
    new RequestError(reason, { minRatingMilli, maxRatingMilli, ratingMilli: rating?.ratingMilli })
  );
}
