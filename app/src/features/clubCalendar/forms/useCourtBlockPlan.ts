import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import type { RouteQueryInput } from '@padel/core/contract/types.ts';
import { useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';

type Area = RouteQueryInput<'GET /clubs/:clubId/court-block-preview'>;

/** Follows what a block of `area` would do, without the moves that staff have declined. */
export function useCourtBlockPlan(clubId: string, area: Area | null) {
  const [isMoving, setIsMoving] = useState(true);
  const [unmovedIds, setUnmovedIds] = useState<readonly string[]>([]);
  const { data: preview, error } = useApiQuery(
    'GET /clubs/:clubId/court-block-preview',
    area && {
      params: { clubId },
      query: { ...area, unmovedOrderIds: unmovedIds.join() || undefined },
    },
  );
  // The previous list stays while the next one loads, so that it does not jump under the pointer.
  const [shownPreview, setShownPreview] = useState(preview);
  const isLoading = area !== null && !preview && !error;
  if (!isLoading && preview !== shownPreview) setShownPreview(preview);

  const offers = shownPreview?.displacements ?? [];
  const isDeclined = ({ entry }: Displacement) => unmovedIds.includes(entry.id);
  const displacements = offers.map((offer): Displacement =>
    offer.targetCourt && (!isMoving || isDeclined(offer))
      ? { ...offer, outcome: 'cancelled', targetCourt: null }
      : offer,
  );
  return {
    /** Undefined until the server has answered for the current choices. */
    span: preview && { startsAt: preview.startsAt, endsAt: preview.endsAt },
    error,
    displacements,
    startedEntries: shownPreview?.startedEntries ?? [],
    tournaments: shownPreview?.tournaments ?? [],
    moves: displacements.flatMap(({ entry, targetCourt }) =>
      targetCourt ? { orderId: entry.id, courtId: targetCourt.id } : [],
    ),
    movableIds: offers.flatMap((offer) =>
      offer.targetCourt || isDeclined(offer) ? offer.entry.id : [],
    ),
    movesField: { value: isMoving, onChange: setIsMoving },
    toggleMove: (orderId: string) =>
      setUnmovedIds((ids) =>
        ids.includes(orderId) ? ids.filter((id) => id !== orderId) : [...ids, orderId],
      ),
  };
}
