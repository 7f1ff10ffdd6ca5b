import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressControl } from './renderApp';

/** Presses the system's back button on Android, and the header's on iOS. */
export async function pressBack() {
  if (Platform.OS === 'ios') await pressControl('button', 'Back');
  else await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
