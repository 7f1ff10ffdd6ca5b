import type { ScreenTable } from '../../navigation/screenDefinition';
import type { ConsoleSection } from '../../ui/Console';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type ConsoleParams = {
  ClubConsole: { clubId: string; section?: string; date?: string; bookingId?: string };
  Admin: { section?: string } | undefined;
};

export type ClubSection = ConsoleSection<ConsoleParams['ClubConsole']>;
export type AdminSection = ConsoleSection<object>;

export const consoleScreens: ScreenTable<ConsoleParams> = {
  ClubConsole: {
    path: 'clubs/:clubId/console',
    access: 'user',
    isFullWindow: true,
    component: createLazyComponent(() => import('./ClubConsoleScreen')),
  },
  Admin: {
    path: 'admin',
    access: 'user',
    isFullWindow: true,
    component: createLazyComponent(() => import('./AdminScreen')),
  },
};
