import type { ClubKind, ClubStatus } from '@padel/core/contract/clubs.ts';
import type { SetupStep } from '@padel/core/domain/clubSetup.ts';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/layout/Layout';
import type { Tone } from '../../ui/theme';

type ClubListing = { kind: ClubKind; status: ClubStatus; missingSteps?: readonly SetupStep[] };

export const STAGE_TONES = {
  pending: 'warning',
  ready: 'primary',
  active: 'success',
  hidden: 'neutral',
} as const satisfies Record<string, Tone>;

/** Returns the club's status, or `ready` for a pending club with no missing step. */
export function getListingStage({ status, missingSteps }: ClubListing): keyof typeof STAGE_TONES {
  return status === 'pending' && missingSteps?.length === 0 ? 'ready' : status;
}

export function ClubBadges({ club }: { club: ClubListing }) {
  const { t } = useTranslation();
  const stage = getListingStage(club);
  return (
    <Row gap={4} isWrapping>
      <Badge tone={STAGE_TONES[stage]} label={t(`clubSettings.stages.${stage}.title`)} />
      {club.kind === 'external' && <Badge tone="neutral" label={t('clubSettings.external')} />}
      {club.missingSteps?.includes('manager') && (
        <Badge tone="danger" label={t('clubSettings.noManager')} />
      )}
    </Row>
  );
}
