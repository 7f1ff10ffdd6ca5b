import { useEffect, useEffectEvent } from 'react';
import { useConfig, useMe } from '../../api/account';
import { callApi } from '../../api/client';
import { subscribeToChannel } from '../../api/liveSocket';
import { refreshQueries } from '../../api/useApiQuery';
import { useLanguage } from '../../state/language';
import { updatePreferences, usePreferences } from '../../state/preferences';
import { useScoreSender } from '../tournaments/scoreQueue';

/** Follows the account's live channel and city, and sends this device's language and queued scores. */
export function AccountSynchronizer() {
  const { id: userId, cityId, language: accountLanguage } = useMe().data ?? {};
  const language = useLanguage();
  useScoreSender();

  useEffect(
    () => (userId ? subscribeToChannel(`user:${userId}`, () => void refreshQueries()) : undefined),
    [userId],
  );

  // Storing the city that the lists already show would make them load again.
  const defaultCityId = useConfig().data?.cities[0]?.id;
  const shownCityId = usePreferences().cityId ?? defaultCityId;
  const isShownCity = useEffectEvent((candidateId: string) => candidateId === shownCityId);
  useEffect(() => {
    if (cityId && defaultCityId && !isShownCity(cityId)) updatePreferences({ cityId });
  }, [cityId, defaultCityId]);

  // A change of `accountLanguage` must not trigger this, or two devices would overwrite each other.
  const isAccountLanguage = useEffectEvent((candidate: string) => candidate === accountLanguage);
  useEffect(() => {
    // A failed update is repeated at the next launch.
    if (userId && !isAccountLanguage(language))
      callApi('PATCH /me', { body: { language } }).then(refreshQueries, () => {});
  }, [userId, language]);
  return null;
}
