import type { ErrorTable, RouteTable } from './route.ts';

export const lessonRoutes = {} as const satisfies RouteTable;

export const lessonErrors = {} as const satisfies ErrorTable;
