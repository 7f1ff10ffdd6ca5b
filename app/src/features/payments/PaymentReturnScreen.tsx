import { StackActions } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { openExternalUrl } from '../../platform/links';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Screen } from '../../ui/layout/Screen';
import { OpenInTelegramButton } from '../telegram/OpenInTelegramButton';

/**
 * The bank's page redirects here, which proves nothing about the payment. A browser that a phone
 * or Telegram opened for the checkout has no session, so it directs the user back to the app.
 */
export function PaymentReturnScreen({ purpose, subjectId }: ScreenProps<'PaymentReturn'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const isLesson = purpose === 'lesson';
  useEffect(() => {
    if (!userId) return;
    navigation.dispatch(
      isLesson
        ? StackActions.replace('Lesson', { lessonId: subjectId })
        : StackActions.replace('Booking', { bookingId: subjectId }),
    );
  }, [navigation, userId, isLesson, subjectId]);
  if (userId) return null;
  const path = `/${isLesson ? 'lessons' : 'bookings'}/${encodeURIComponent(subjectId)}`;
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
