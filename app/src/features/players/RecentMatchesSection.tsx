import type { RecentMatch } from '@padel/core/contract/players.ts';
import { computeSetDifference, formatScore } from '@padel/core/domain/matchScore.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';
import { RatingDelta } from '../ratings/RatingDelta';

function getOutcome(setDifference: number) {
  if (setDifference === 0) return 'draw';
  return setDifference > 0 ? 'win' : 'loss';
}

export function RecentMatchesSection({
  matches,
  emptyRow,
}: {
  matches: readonly RecentMatch[];
  emptyRow: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  return (
    <Section title={t('players.recentMatches')}>
      <ListCard>
        {matches.length === 0 && emptyRow}
        {matches.map(({ id, startsAt, matchType, score, ratingChange }) => (
          <ListRow
            key={id}
            label={formatScore(score)}
            description={joinDetails(
              formatDate(startsAt, 'dayMonth'),
              t(`players.outcomes.${getOutcome(computeSetDifference(score))}`),
              matchType === 'friendly' && t('matches.types.friendly'),
            )}
            trailing={ratingChange && <RatingDelta change={ratingChange} />}
            isStrong
            onPress={() => navigation.navigate('Match', { matchId: id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
