import type { ErrorTable, RouteTable } from './route.ts';

export const moderationRoutes = {} as const satisfies RouteTable;

export const moderationErrors = {} as const satisfies ErrorTable;
