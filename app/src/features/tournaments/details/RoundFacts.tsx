import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../ui/layout/List';

export function RoundFacts({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={t('tournaments.rounds')} value={String(tournament.roundCount)} />
      <DetailRow label={t('tournaments.pointsPerGame')} value={String(tournament.pointsPerGame)} />
    </>
  );
}
