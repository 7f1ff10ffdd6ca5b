import type { ErrorTable, RouteTable } from './route.ts';

export const clubCalendarRoutes = {} as const satisfies RouteTable;

export const clubCalendarErrors = {} as const satisfies ErrorTable;
