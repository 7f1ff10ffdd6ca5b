import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import type { Selection } from '../useSelection';
import { BlockDetails } from './BlockDetails';
import { BookingDetails } from './BookingDetails';
import { EventDetails } from './EventDetails';

export type DetailsProps = { day: CalendarDay; id: string; onClose: () => void };

const COMPONENT_BY_KIND = {
  booking: BookingDetails,
  block: BlockDetails,
  lesson: EventDetails,
  tournament: EventDetails,
};

export function EntryDetails({
  selection,
  ...props
}: Omit<DetailsProps, 'id'> & { selection: Selection }) {
  const Details = COMPONENT_BY_KIND[selection.kind];
  return <Details {...props} id={selection.id} />;
}
