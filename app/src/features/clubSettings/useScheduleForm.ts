import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import type { RouteKey } from '@padel/core/contract/types.ts';
import { useState } from 'react';
import { useForm } from '../../api/useForm';
import type { SettingsSheetProps } from './useClubSettings';

/**
 * A form that gives one value to a scope that is chosen in it, such as some weekdays. Its `expected`
 * is read from `seenClub`: the settings when it opened, or the live ones once a save was refused as
 * stale. The form must then show the scope's current value.
 */
export function useScheduleForm<Key extends RouteKey, Values extends object>(
  routeKey: Key,
  initialValues: Values,
  { club, onClose }: SettingsSheetProps,
) {
  const [initialClub, setInitialClub] = useState<ClubSettings | undefined>(club);
  const form = useForm(routeKey, initialValues, {
    onSuccess: onClose,
    onError: ({ code }) => {
      if (code === 'value_changed') setInitialClub(undefined);
    },
  });
  return { ...form, seenClub: initialClub ?? club, wasRefused: !initialClub };
}
