import type { ErrorTable, RouteTable } from './route.ts';

export const slotAlertRoutes = {} as const satisfies RouteTable;

export const slotAlertErrors = {} as const satisfies ErrorTable;
