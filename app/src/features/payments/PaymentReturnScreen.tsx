import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import { RESERVING_ORDER_KINDS } from '@padel/core/domain/orders.ts';
import { parseEnum } from '@padel/core/enums.ts';
import { StackActions, type StackActionType } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { openExternalUrl } from '../../platform/links';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { store } from '../../state/store';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Screen } from '../../ui/layout/Screen';
import { OpenInTelegramButton } from '../telegram/OpenInTelegramButton';
import { checkoutOrderIdAtom } from './checkout';

const SUBJECT_KINDS = [...RESERVING_ORDER_KINDS, 'match'] as const;

const SUBJECT_ACTIONS: Record<(typeof SUBJECT_KINDS)[number], (id: string) => StackActionType> = {
  match: (matchId) => StackActions.replace('Match', { matchId }),
  booking: (bookingId) => StackActions.replace('Booking', { bookingId }),
  lesson: (lessonId) => StackActions.replace('Lesson', { lessonId }),
  class: (classId) => StackActions.replace('Class', { classId }),
  enrollment: (enrollmentId) => StackActions.replace('Enrollment', { enrollmentId }),
  tournament: (tournamentId) =>
    StackActions.replace('Tournament', { tournamentId, section: 'details' }),
};

/**
 * The bank's page redirects here, which proves nothing about the payment. A browser that a phone
 * or Telegram opened for the checkout has no session, so it directs the user back to the app.
 */
export function PaymentReturnScreen({ purpose, subjectId }: ScreenProps<'PaymentReturn'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const kind = parseEnum(SUBJECT_KINDS, purpose) ?? 'booking';
  useEffect(() => {
    if (!userId) return;
    store.set(checkoutOrderIdAtom, subjectId);
    navigation.dispatch(SUBJECT_ACTIONS[kind](subjectId));
  }, [navigation, userId, kind, subjectId]);
  if (userId) return null;
  const id = encodeURIComponent(subjectId);
  const path = kind === 'match' ? `/matches/${id}` : getOrderPath({ kind, id });
  return (
    <Screen title={t('payments.title')}>
      <EmptyState
        icon={CreditCard}
        title={t('payments.returnTitle')}
        message={t('payments.returnMessage')}
      >
        <Button label={t('payments.openApp')} onPress={() => openExternalUrl(`padel:/${path}`)} />
        <OpenInTelegramButton path={path} />
      </EmptyState>
    </Screen>
  );
}
