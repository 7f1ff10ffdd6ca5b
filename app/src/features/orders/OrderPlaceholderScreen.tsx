import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../api/useApiQuery';
import { DirectionsRow } from '../../components/DirectionsRow';
import { Card } from '../../ui/layout/Layout';
import { DetailRow, ListCard } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { useFormat } from '../../ui/useFormat';
import { BalanceBadge } from './OrderBadges';
import { OrderHeader } from './OrderHeader';

type OrderPlaceholderScreenProps = {
  kind: 'booking' | 'lesson' | 'enrollment';
  query: Query<unknown>;
  listItem: AgendaItem | TaughtLesson | undefined;
  isCoachView?: boolean;
};

/** The screen to return while `query` has no data. If the server is unreachable, it shows `listItem`. */
export function OrderPlaceholderScreen({
  kind,
  query,
  listItem,
  isCoachView,
}: OrderPlaceholderScreenProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const title = t(kind === 'enrollment' ? 'classes.spot' : `${kind}s.title`);
  if (!listItem || !query.error?.isTransient)
    return <PlaceholderScreen title={title} query={query} />;

  const { club, court, priceTetri } = listItem;
  return (
    <Screen title={title}>
      <OrderHeader
        order={{ ...listItem, kind }}
        venue={joinDetails(club.name, court?.name)}
        isCoachView={isCoachView}
      />
      <Card gap={8}>
        <DetailRow label={t('common.price')} value={formatPrice(priceTetri)} />
        <BalanceBadge order={listItem} />
      </Card>
      <ListCard>
        <DirectionsRow club={club} />
      </ListCard>
    </Screen>
  );
}
