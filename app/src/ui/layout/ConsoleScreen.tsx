import { createContext, type ReactNode, useContext } from 'react';
import { Screen, type ScreenFrameProps } from './Screen';

/** The button that opens the console's menu. A wide window has none. */
export const MenuButtonContext = createContext<ReactNode>(null);

/** The `Screen` of one section inside a `ConsoleLayout`. */
export function ConsoleScreen({ actions, ...screen }: ScreenFrameProps) {
  const menuButton = useContext(MenuButtonContext);
  return (
    <Screen
      onBack={menuButton ? undefined : null}
      {...screen}
      actions={
        <>
          {actions}
          {menuButton}
        </>
      }
    />
  );
}
