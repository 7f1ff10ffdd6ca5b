import type { PendingScore } from '@padel/core/contract/agenda.ts';
import type { UserSummary } from '@padel/core/contract/primitives.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useFormat } from '../../ui/useFormat';
import { joinNames, SHORT_NAME_LENGTH } from '../matches/useSeatNames';

export function useGameText({ startsAt, clubName }: Pick<PendingScore, 'startsAt' | 'clubName'>) {
  const { formatDayAndTime, formatName } = useFormat();
  return {
    time: formatDayAndTime(startsAt),
    timeAndClub: joinDetails(formatDayAndTime(startsAt), clubName),
    formatShortName: (user: Pick<UserSummary, 'displayName'>) =>
      joinNames(formatDistinctNames([formatName(user)], SHORT_NAME_LENGTH)),
  };
}
