import type { ErrorTable, RouteTable } from './route.ts';

export const telegramRoutes = {} as const satisfies RouteTable;

export const telegramErrors = {} as const satisfies ErrorTable;
