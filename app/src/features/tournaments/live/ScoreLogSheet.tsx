import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { formatResult } from '@padel/core/domain/tournaments/teams/results.ts';
import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { QueryView } from '../../../ui/feedback/QueryView';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { PHONE_NAME_LENGTH } from '../teams/useDrawView';
import { useEntryNames } from '../useEntryNames';
import { formatScoredGame } from '../useTournamentText';

export function ScoreLogSheet({
  tournament,
  onClose,
}: {
  tournament: Tournament;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { formatPairing } = useEntryNames(tournament, PHONE_NAME_LENGTH);
  const query = useApiList('GET /tournaments/:tournamentId/score-edits', {
    params: { tournamentId: tournament.id },
  });
  return (
    <Sheet title={t('tournaments.scores.log')} onClose={onClose}>
      <QueryView query={query} cardCount={1}>
        {({ items }) => (
          <ListCard tabIndex={0}>
            {items.length === 0 && (
              <ListRow color="textMuted" label={t('tournaments.scores.logEmpty')} />
            )}
            {items.map(({ id, authorName, createdAt, seeds, ...edit }) => (
              <ListRow
                key={id}
                label={seeds ? formatPairing(edit.gameId, seeds) : formatScoredGame(t, edit)}
                description={joinDetails(
                  seeds && formatScoredGame(t, edit),
                  formatTime(createdAt),
                  formatName({ displayName: authorName }),
                  edit.isWalkover && t('teams.games.walkover'),
                )}
                trailing={<Text variant="heading">{formatResult(edit) || '–'}</Text>}
              />
            ))}
            <ShowMoreButton query={query} />
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
}
