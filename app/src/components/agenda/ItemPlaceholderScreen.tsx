import { useTranslation } from 'react-i18next';
import { findCachedItem } from '../../api/useApiList';
import type { Query } from '../../api/useApiQuery';
import { ListCard } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { DirectionsRow } from '../DirectionsRow';
import { SlotSummary } from '../SlotSummary';
import { formatItemTitle, formatItemVenue } from './agendaText';

type ItemPlaceholderScreenProps = { id: string; title: string; query: Query<unknown> };

/** The screen to return while `query` has no data. If the server is unreachable, it shows the agenda's item `id`. */
export function ItemPlaceholderScreen({ id, title, query }: ItemPlaceholderScreenProps) {
  const { t } = useTranslation();
  const item = query.error?.isTransient && findCachedItem('GET /me/agenda', id);
  if (!item || item.status === 'cancelled')
    return <PlaceholderScreen title={title} query={query} />;
  return (
    <Screen title={title}>
      <SlotSummary startsAt={item.startsAt} endsAt={item.endsAt} venue={formatItemVenue(t, item)}>
        <Text variant="bodyStrong" color="primary">
          {formatItemTitle(t, item)}
        </Text>
      </SlotSummary>
      <ListCard>
        <DirectionsRow club={item.club} />
      </ListCard>
    </Screen>
  );
}
