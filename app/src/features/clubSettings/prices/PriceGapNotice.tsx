import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import {
  listUnpricedOverrideDates,
  listUpcomingSegments,
} from '@padel/core/domain/priceEditing.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { useFormat } from '../../../ui/useFormat';

/** Names the courts and the override dates that have open time with no price. */
export function PriceGapNotice({
  club,
  onOpenPrices,
}: {
  club: ClubSettings;
  onOpenPrices?: () => void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnChecklist = club.status === 'pending' && club.missingSteps.includes('prices');
  if (club.kind === 'external' || isOnChecklist) return null;

  const courts = listOpenCourts(club);
  const courtNames = courts
    .filter((court) =>
      listUpcomingSegments(club, [court], club.businessDate).some(
        ({ hourlyRateTetri }) => hourlyRateTetri === null,
      ),
    )
    .map(({ name }) => name);
  const dates = listUnpricedOverrideDates(club, courts).map((date) => formatDate(date, 'dayMonth'));
  const subjects = [...courtNames, ...dates].join(', ');
  if (!subjects) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('clubSettings.prices.gaps')}
      message={t('clubSettings.prices.gapsHint', { subjects })}
    >
      {onOpenPrices && (
        <Button label={t('clubSettings.setup.steps.prices')} onPress={onOpenPrices} />
      )}
    </Notice>
  );
}
