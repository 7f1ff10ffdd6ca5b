import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { QueryView } from '../../../ui/feedback/QueryView';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

export function ScoreLogSheet({
  tournamentId,
  onClose,
}: {
  tournamentId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const query = useApiList('GET /tournaments/:tournamentId/score-edits', {
    params: { tournamentId },
  });
  return (
    <Sheet title={t('tournaments.scores.log')} onClose={onClose}>
      <QueryView query={query} cardCount={1}>
        {({ items }) => (
          <ListCard tabIndex={0}>
            {items.length === 0 && (
              <ListRow color="textMuted" label={t('tournaments.scores.logEmpty')} />
            )}
            {items.map(({ id, roundNumber, courtName, scoreA, scoreB, authorName, createdAt }) => (
              <ListRow
                key={id}
                label={joinDetails(t('tournaments.round', { roundNumber }), courtName)}
                description={joinDetails(
                  formatTime(createdAt),
                  formatName({ displayName: authorName }),
                )}
                trailing={<Text variant="heading">{`${scoreA}–${scoreB}`}</Text>}
              />
            ))}
            <ShowMoreButton query={query} />
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
}
