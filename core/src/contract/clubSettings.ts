import type { ErrorTable, RouteTable } from './route.ts';

export const clubSettingsRoutes = {} as const satisfies RouteTable;

export const clubSettingsErrors = {} as const satisfies ErrorTable;
