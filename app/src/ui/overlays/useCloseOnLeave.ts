import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * Calls a modal's `onClose`, while that is set, when its screen loses the focus. The browser's back
 * button also calls it instead of removing the screen, as Android's back button does.
 */
export function useCloseOnLeave(onClose: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const isEnabled = Boolean(onClose);
  const closeModal = useEffectEvent(() => onClose?.());
  useEffect(() => {
    if (!isEnabled || !navigation) return undefined;
    const removeListeners = [
      navigation.addListener('blur', () => closeModal()),
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        closeModal();
      }),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [isEnabled, navigation]);
}
