import { useEffect, useEffectEvent } from 'react';
import { useMe } from '../../api/account';
import { callApi } from '../../api/client';
import { refetchThrottled } from '../../api/liveQueries';
import { subscribeToChannel } from '../../api/liveSocket';
import { refreshQueries } from '../../api/useApiQuery';
import { useLanguage } from '../../state/language';
import { useScoreSender } from '../tournaments/scoreQueue';

/** Follows the account's live channel, and sends this device's language and queued scores. */
export function AccountSynchronizer() {
  const { id: userId, language: accountLanguage } = useMe().data ?? {};
  const language = useLanguage();
  useScoreSender();

  useEffect(
    () => (userId ? subscribeToChannel(`user:${userId}`, refetchThrottled) : undefined),
    [userId],
  );

  // A change of `accountLanguage` must not trigger this, or two devices would overwrite each other.
  const isAccountLanguage = useEffectEvent((candidate: string) => candidate === accountLanguage);
  useEffect(() => {
    // A failed update is repeated at the next launch.
    if (userId && !isAccountLanguage(language))
      callApi('PATCH /me', { body: { language } }).then(refreshQueries, () => {});
  }, [userId, language]);
  return null;
}
