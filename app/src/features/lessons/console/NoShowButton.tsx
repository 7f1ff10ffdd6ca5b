import type { Order } from '@padel/core/contract/orderViews.ts';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../../components/MutationButton';
import { useNow } from '../../../state/serverTime';

/** Marks or unmarks a lesson or a spot in a class as missed, once it has started. */
export function NoShowButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { id: orderId, status, isNoShow } = order;
  const isRunning = status === 'confirmed' && nowMs >= Date.parse(order.startsAt);
  if (!isRunning && status !== 'completed') return null;

  const confirmation = {
    title: t('coachConsole.noShow.title'),
    message: t('coachConsole.noShow.outcome'),
    isDestructive: true,
  };
  return (
    <MutationButton
      icon={UserX}
      label={t(isNoShow ? 'coachConsole.noShow.unmark' : 'coachConsole.noShow.mark')}
      routeKey="PUT /me/coach/orders/:orderId/no-show"
      input={{ params: { orderId }, body: { isNoShow: !isNoShow } }}
      confirmation={isNoShow ? undefined : confirmation}
    />
  );
}
