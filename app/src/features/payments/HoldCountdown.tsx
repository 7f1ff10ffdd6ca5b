import { CARD_HOLD_MINUTES } from '@padel/core/domain/cancellation.ts';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { closeCheckout } from '../../platform/links';
import { useNow } from '../../state/serverTime';
import { Notice } from '../../ui/feedback/Notice';

const POLL_INTERVAL_MS = 4000;

/** Mounted while a card hold lasts. It polls through `onPoll`, and closes the checkout when it unmounts. */
export function HoldCountdown({ expiresAt, onPoll }: { expiresAt: string; onPoll: () => unknown }) {
  const { t } = useTranslation();
  const remainingMs = Date.parse(expiresAt) - useNow(1000);
  const remainingSeconds = Math.min(
    CARD_HOLD_MINUTES * 60,
    Math.max(0, Math.floor(remainingMs / 1000)),
  );
  const pollStatus = useEffectEvent(onPoll);
  useEffect(() => {
    const timer = setInterval(() => pollStatus(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void closeCheckout();
    };
  }, []);
  const remainingTimeText = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return (
    <Notice
      tone="warning"
      icon={Timer}
      title={t('payments.heldFor', { time: remainingTimeText })}
      message={t('payments.holdHint')}
    />
  );
}
