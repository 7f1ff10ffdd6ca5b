import type { TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelBadges } from '../../components/LevelRequirement';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/layout/Layout';
import { useTournamentText } from './useTournamentText';

const STATUS_TONES = { running: 'accent', finished: 'neutral', cancelled: 'danger' } as const;

type BadgesProps = { tournament: Omit<TournamentSummary, 'ownRole'>; children?: ReactNode };

function StatusBadge({ tournament }: BadgesProps) {
  const { t } = useTranslation();
  const { statusLabel } = useTournamentText(tournament);
  const { status, maxPlayers, entryCount } = tournament;
  if (status !== 'open') return <Badge tone={STATUS_TONES[status]} label={statusLabel} />;
  if (entryCount >= maxPlayers) return <Badge tone="warning" label={t('tournaments.full')} />;
  return (
    <Badge tone="success" label={t('tournaments.spotsLeft', { count: maxPlayers - entryCount })} />
  );
}

export function TournamentBadges({ tournament, children }: BadgesProps) {
  const { formatLabel } = useTournamentText(tournament);
  return (
    <Row gap={4} isWrapping>
      <StatusBadge tournament={tournament} />
      {tournament.title ? <Badge label={formatLabel} /> : null}
      <LevelBadges requirement={tournament} />
      {children}
    </Row>
  );
}
