import type { Match } from '@padel/core/contract/matchViews.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { Text } from '../../ui/Text';
import { useSeatNames } from './useSeatNames';

/** Describes a match that has started or is cancelled. */
export function MatchStatusNotice({ match }: { match: Match }) {
  const { t } = useTranslation();
  const { getName } = useSeatNames(match.seats);
  const { status, cancellationReason, result } = match;
  if (status === 'open')
    return (
      <Notice
        icon={Clock}
        title={t('matches.lateSeating')}
        message={t('matches.lateSeatingHint')}
      />
    );
  if (cancellationReason) {
    return (
      <Notice
        tone="danger"
        icon={CircleX}
        title={t('matches.statuses.cancelled')}
        message={t(`matches.cancellationReasons.${cancellationReason}`)}
      />
    );
  }
  if (!result)
    return status === 'played' && <Notice icon={Clock} title={t('errors.result_not_reported')} />;
  if (status === 'scored') {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title={t('results.confirmed')}
        message={result.resolution ? t('results.decidedByAdmin') : undefined}
      />
    );
  }
  if (status === 'disputed') {
    return (
      <Notice
        tone="warning"
        icon={Scale}
        title={t('matches.statuses.disputed')}
        message={t('results.disputeHint')}
      >
        {result.disputeReason ? (
          <Text color="warning">{`${getName(result.disputedBy)}: ${result.disputeReason}`}</Text>
        ) : null}
      </Notice>
    );
  }
  return (
    <Notice
      icon={Clock}
      title={t('results.reportedBy', { name: getName(result.reportedBy) })}
      message={t('results.pendingHint', { deadline: result.autoConfirmsAt })}
    />
  );
}
