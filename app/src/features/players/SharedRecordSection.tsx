import type { MatchRecord, PlayerProfile } from '@padel/core/contract/players.ts';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';

/** The viewer's results with and against another player. */
export function SharedRecordSection({ records }: { records: PlayerProfile['callerRecords'] }) {
  const { t } = useTranslation();
  if (!records || records.asPartner.matchCount + records.asOpponent.matchCount === 0) return null;

  const formatRecord = ({ winCount, matchCount }: MatchRecord) =>
    matchCount > 0 ? t('players.ownWins', { winCount, matchCount }) : t('players.notPlayed');
  return (
    <Section title={t('players.sharedRecord')}>
      <Card gap={8}>
        <DetailRow label={t('players.asPartner')} value={formatRecord(records.asPartner)} />
        <DetailRow label={t('players.asOpponent')} value={formatRecord(records.asOpponent)} />
      </Card>
    </Section>
  );
}
