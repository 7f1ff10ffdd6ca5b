import { getValueOnDate, type History } from './history.ts';

/** A value of `serviceHistory` is whether the court was in service. */
export type CourtService = Readonly<{ isArchived: boolean; serviceHistory: History<boolean> }>;

/** Whether `court` existed and was not archived on the business date `date`. */
export function isCourtInService(court: CourtService, date: string): boolean {
  return getValueOnDate(court.serviceHistory, !court.isArchived, date);
}
