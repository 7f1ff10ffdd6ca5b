import type { Order } from '@padel/core/contract/orderViews.ts';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { useIsOnline } from '../../../state/connection';
import { useUserId } from '../../../state/session';
import { Avatar } from '../../../ui/Avatar';
import { CheckboxMark } from '../../../ui/fields/CheckboxMark';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, useIsCompact } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { describeShare, type NamedShare } from '../../orders/shares/describeShares';
import { SHARE_AVATAR_SIZE, ShareRow } from '../../orders/shares/ShareRow';

type ShareProps = { order: Order; share: NamedShare };

function DirectPaymentCheckbox({ order, share: { occupantId, name, isPaidDirectly } }: ShareProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { sendRequest, isPending } = useApiMutation('PUT /orders/:orderId/shares/:occupantId');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPaidDirectly}
      aria-label={`${t('shares.paidMeDirectly')}: ${name}`}
      disabled={!isOnline || isPending}
      onPress={() =>
        sendRequest({
          params: { orderId: order.id, occupantId },
          body: { isPaidDirectly: !isPaidDirectly },
        })
      }
      style={styles.checkbox}
    >
      <Text variant="caption">{t('shares.paidMeDirectly')}</Text>
      <CheckboxMark isChecked={isPaidDirectly} />
    </Touchable>
  );
}

export function PlayerShareRow({
  order,
  share,
  isViewerBooker,
}: ShareProps & { isViewerBooker: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isOwn = useUserId() === share.userId;
  const { seatIndex, amountTetri, paidTetri, unpaidTetri, isPaidDirectly } = share;
  const row = {
    ...describeShare(t, order, share),
    leading: <Avatar user={share} size={SHARE_AVATAR_SIZE} />,
    name: isOwn ? t('matches.you') : share.name,
  };
  if (isViewerBooker && !isOwn && seatIndex !== null && (unpaidTetri > 0 || isPaidDirectly)) {
    const checkbox = <DirectPaymentCheckbox order={order} share={share} />;
    return (
      <>
        <ShareRow
          {...row}
          {...(isPaidDirectly && { status: t('orders.badges.paid') })}
          trailing={!isCompact && checkbox}
        />
        {isCompact && checkbox}
      </>
    );
  }
  if (seatIndex === null) return <ShareRow {...row} amountTetri={paidTetri} />;
  if (unpaidTetri > 0) return <ShareRow {...row} />;
  return (
    <ShareRow
      {...row}
      amountTetri={amountTetri}
      trailing={
        <View style={styles.paidMark}>
          <Icon icon={Check} color="surface" size={15} />
        </View>
      }
    />
  );
}

export function FreeSeatRow({
  amountTetri,
  isViewerBooker,
}: {
  amountTetri: number;
  isViewerBooker: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ShareRow
      leading={
        <View style={styles.freeSeat}>
          <Icon icon={Plus} color="textMuted" size={16} />
        </View>
      }
      name={t('matches.freeSeat')}
      status={t(isViewerBooker ? 'shares.ownFreeSeat' : 'shares.freeSeat')}
      color="textMuted"
      amountTetri={amountTetri}
      amountColor="textMuted"
    />
  );
}

const CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.round,
} as const;

const useStyles = createStyles((colors) => ({
  checkbox: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  paidMark: { ...CIRCLE, width: 22, height: 22, backgroundColor: colors.success },
  freeSeat: {
    ...CIRCLE,
    width: SHARE_AVATAR_SIZE,
    height: SHARE_AVATAR_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
}));
