import { usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../state/overlays';
import { useAppNavigation } from './useAppNavigation';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function useDiscardGuard({
  isDirty,
  isPending,
}: {
  isDirty: boolean;
  isPending: boolean;
}): void {
  const navigation = useAppNavigation();
  usePreventRemove(isDirty && !isPending, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
