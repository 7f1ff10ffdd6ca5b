import type { ShiftQuery } from '@padel/core/contract/shifts.ts';
import { useApiList } from '../../api/useApiList';

export const PAGE_SIZE = 20;

export type LineType = ShiftQuery['lineType'];

export const buildShiftQuery = (lineType: LineType = 'transfers') => ({
  lineType,
  limit: PAGE_SIZE,
});

/** Reads the reductions of the closed shift `shiftId`, or else of the current one. */
export function useReductions(clubId: string, shiftId: string | undefined) {
  return useApiList(
    shiftId ? 'GET /clubs/:clubId/shifts/:shiftId' : 'GET /clubs/:clubId/shifts/current',
    {
      params: { clubId, shiftId: shiftId ?? '' },
      query: buildShiftQuery('reductions'),
    },
  );
}
