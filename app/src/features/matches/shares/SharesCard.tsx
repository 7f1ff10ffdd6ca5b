import type { Match } from '@padel/core/contract/matchViews.ts';
import type { Order, Share } from '@padel/core/contract/orderViews.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../state/serverTime';
import { useUserId } from '../../../state/session';
import { CapacityBar } from '../../../ui/CapacityBar';
import { QueryPlaceholder } from '../../../ui/feedback/QueryView';
import { Card, Section, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { createStyles, useIsCompact } from '../../../ui/theme';
import { nameShares } from '../../orders/shares/describeShares';
import { SharePayment } from '../../orders/shares/SharePayment';
import { FreeSeatRow, PlayerShareRow } from './PlayerShareRow';
import type { MatchShares } from './useMatchShares';

/** How another player can pay their share, and what leaving does to it. */
function ShareTerms({ order, share }: { order: Order; share: Share }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const deadline = order.freeCancellationUntil;
  const hasRefundTerms =
    share.payableTetri + share.paidTetri > 0 && nowMs < Date.parse(order.startsAt);
  const sentences = [
    share.unpaidTetri > 0 && t(share.payableTetri > 0 ? 'shares.payHint' : 'shares.payBookerHint'),
    hasRefundTerms &&
      (nowMs <= Date.parse(deadline)
        ? t('shares.leaveUntil', { deadline })
        : t('shares.leaveLate')),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Text variant="caption" color="textMuted">
      {sentences.join(' ')}
    </Text>
  );
}

/** Who has paid their share of the court. */
export function SharesCard({ match, query, ownShare, payment }: MatchShares & { match: Match }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useUserId();
  const isCompact = useIsCompact();
  const order = query.data;
  // An organiser without a seat cannot read the order once staff have unlinked their record.
  if (!match.canSeeShares || query.error?.code === 'not_found') return null;
  if (!order) return <QueryPlaceholder query={query} cardCount={1} />;

  const shares = order.shares.filter(
    (share) => share.seatIndex !== null || share.paidTetri > 0 || share.userId === userId,
  );
  if (shares.length === 0) return null;
  const seatShares = shares.filter(({ seatIndex }) => seatIndex !== null);
  const hasSeats = seatShares.length > 0;
  const isViewerBooker = ownShare ? ownShare.isBooker : userId === match.organiserId;
  const paidTetri = seatShares.reduce(
    (totalTetri, share) => totalTetri + share.amountTetri - share.unpaidTetri,
    0,
  );
  const isPrepaid = order.dueTetri <= 0 && seatShares.some(({ payableTetri }) => payableTetri > 0);
  return (
    <Card gap={8} padding={isCompact ? 12 : 16} role="group" aria-label={t('shares.title')}>
      <Section
        title={t('shares.title')}
        action={
          hasSeats && (
            <Text color="textMuted">
              {t('orders.paidOfTotal', { paidTetri, totalTetri: order.priceTetri })}
            </Text>
          )
        }
      >
        {hasSeats && (
          <CapacityBar
            isSegmented
            color="success"
            value={seatShares.filter(({ unpaidTetri }) => unpaidTetri === 0).length}
            max={match.seatCount}
          />
        )}
      </Section>
      <Stack gap={0} role="list">
        {nameShares(t, shares).map((share, index) => (
          <View
            key={`${share.occupantId} ${share.status}`}
            role="listitem"
            style={index > 0 && styles.separated}
          >
            <PlayerShareRow order={order} share={share} isViewerBooker={isViewerBooker} />
          </View>
        ))}
        {(hasSeats ? listFreeSeatIndexes(match) : []).map((seatIndex) => (
          <View key={seatIndex} role="listitem" style={styles.separated}>
            <FreeSeatRow amountTetri={match.shareTetri ?? 0} isViewerBooker={isViewerBooker} />
          </View>
        ))}
      </Stack>
      {isViewerBooker && isPrepaid && (
        <Text variant="caption" color="textMuted">
          {t('shares.prepaidHint')}
        </Text>
      )}
      {isViewerBooker && payment && <SharePayment {...payment} />}
      {!isViewerBooker && ownShare && <ShareTerms order={order} share={ownShare} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  separated: { borderTopWidth: 1, borderColor: colors.border },
}));
