import type { Selection } from '../useSelection';
import { BookingDetails } from './BookingDetails';
import { CourtBlockDetails } from './CourtBlockDetails';
import type { DetailsProps } from './DetailsProps';
import { ReservationDetails } from './ReservationDetails';

const COMPONENT_BY_KIND = {
  booking: BookingDetails,
  block: CourtBlockDetails,
  lesson: ReservationDetails,
  tournament: ReservationDetails,
};

export function EntryDetails({
  selection,
  ...props
}: Omit<DetailsProps, 'id'> & { selection: Selection }) {
  const Details = COMPONENT_BY_KIND[selection.kind];
  return <Details {...props} id={selection.id} />;
}
