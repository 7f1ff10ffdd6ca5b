import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ClubInfoRow } from '../../../components/ClubInfoRow';
import { DirectionsRow } from '../../../components/DirectionsRow';
import { openExternalUrl } from '../../../platform/links';
import { Card } from '../../../ui/layout/Layout';
import { DetailRow, ListCard, ListRow } from '../../../ui/layout/List';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { TournamentOrders } from '../../orders/TournamentOrders';
import { getFormatComponents } from '../formatComponents';

export function TournamentFacts({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { formatName, formatPrice } = useFormat();
  const { Facts } = getFormatComponents(tournament);
  const { club, courts, chatUrl, entryFeeTetri } = tournament;
  return (
    <>
      <Card gap={8}>
        <Text variant="caption" color="textMuted">
          {t(`tournaments.formatHints.${tournament.format}`)}
        </Text>
        <DetailRow
          label={t('tournaments.roles.organiser')}
          value={formatName(tournament.organiser)}
        />
        <Facts tournament={tournament} />
        <DetailRow label={t('courts.title')} value={courts.map(({ name }) => name).join(', ')} />
        {entryFeeTetri > 0 && (
          <DetailRow label={t('tournaments.feeToOrganiser')} value={formatPrice(entryFeeTetri)} />
        )}
      </Card>
      <TournamentOrders tournament={tournament} />
      <ListCard>
        {chatUrl ? (
          <ListRow
            icon={MessageCircle}
            label={t('tournaments.chat')}
            onPress={() => openExternalUrl(chatUrl)}
          />
        ) : null}
        <DirectionsRow club={club} />
        <ClubInfoRow club={club} />
      </ListCard>
    </>
  );
}
