import type { TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/layout/Layout';
import { ListRow } from '../../../ui/layout/List';

type PlayerRowProps = {
  player: Pick<TournamentEntry, 'userId' | 'displayName' | 'photoId' | 'hasPaid'> &
    Partial<Pick<TournamentEntry, 'ratingMilli' | 'isAbsent'>>;
  name: string;
  /** Replaces the label of a guest. */
  description?: string;
  onPress: (() => unknown) | undefined;
};

export function PlayerRow({ player, name, description, onPress }: PlayerRowProps) {
  const { t } = useTranslation();
  const { userId, ratingMilli, hasPaid, isAbsent } = player;
  return (
    <ListRow
      leading={<Avatar user={player} size={36} />}
      label={name}
      description={description ?? (userId ? undefined : t('tournaments.entries.guest'))}
      badge={
        (hasPaid || isAbsent) && (
          <Row gap={4} isWrapping>
            {hasPaid && <Badge tone="success" label={t('tournaments.entries.paid')} />}
            {isAbsent && <Badge tone="warning" label={t('tournaments.entries.absent')} />}
          </Row>
        )
      }
      trailing={ratingMilli ? <Badge tone="accent" label={formatRating(ratingMilli)} /> : null}
      onPress={onPress}
    />
  );
}
