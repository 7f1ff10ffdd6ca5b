import { type NativeScrollEvent, type NativeSyntheticEvent, Platform } from 'react-native';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/**
 * In a browser, a scroll's last event comes 100 ms late. If the view is hidden or unmounted by then, the
 * event has an offset of 0, although the view keeps its offset.
 */
export function ignoreWhileHidden(onScroll: ScrollHandler): ScrollHandler {
  if (Platform.OS !== 'web') return onScroll;
  return (event) => {
    if (event.nativeEvent.layoutMeasurement.width > 0) onScroll(event);
  };
}
