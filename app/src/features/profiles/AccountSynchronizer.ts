import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useMe } from '../../api/account';
import { callApi } from '../../api/client';
import { refetchThrottled } from '../../api/liveQueries';
import { subscribeToChannel } from '../../api/liveSocket';
import { selectDefaultLanguage, markLanguageSent, unsentLanguageAtom } from '../../state/language';
import { useScoreSender } from '../tournaments/scoreQueue';

/** Follows the account's live channel, and sends this device's language and queued scores. */
export function AccountSynchronizer() {
  const { id: userId, language: accountLanguage } = useMe().data ?? {};
  const unsentLanguage = useAtomValue(unsentLanguageAtom);
  useScoreSender();

  useEffect(
    () => (userId ? subscribeToChannel(`user:${userId}`, refetchThrottled) : undefined),
    [userId],
  );

  // After a failure, the next launch repeats either step.
  useEffect(() => {
    if (accountLanguage) selectDefaultLanguage(accountLanguage).catch(() => {});
  }, [accountLanguage]);
  useEffect(() => {
    if (!userId || !unsentLanguage) return;
    callApi('PATCH /me', { body: { language: unsentLanguage } })
      .then(() => markLanguageSent(unsentLanguage))
      .catch(() => {});
  }, [userId, unsentLanguage]);
  return null;
}
