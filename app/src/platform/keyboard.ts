import type { ViewProps } from 'react-native';

/** A phone's system moves the focus and activates controls for a hardware keyboard. */
export const handleChoiceKeyDown: ViewProps['onKeyDown'] = undefined;
