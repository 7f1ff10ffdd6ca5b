import { useOrder } from '../../../api/useOrder';
import { OrderPanel } from '../../orders/desk/OrderPanel';
import type { Selection } from '../useSelection';
import { BookingDetails } from './BookingDetails';
import { CachedEntryPanel } from './CachedEntryPanel';
import { CourtBlockDetails } from './CourtBlockDetails';
import type { DetailsProps } from './DetailsProps';
import { ReservationDetails } from './ReservationDetails';

function OrderDetails({ day: { clubId }, id, onClose }: DetailsProps) {
  return <OrderPanel clubId={clubId} query={useOrder(id, clubId)} onClose={onClose} />;
}

const COMPONENT_BY_KIND = {
  order: OrderDetails,
  booking: BookingDetails,
  block: CourtBlockDetails,
  lesson: ReservationDetails,
  class: ReservationDetails,
  tournament: ReservationDetails,
};

export function EntryDetails({
  selection,
  ...props
}: Omit<DetailsProps, 'id'> & { selection: Selection }) {
  const { data: order, error } = useOrder(selection.kind === 'block' ? undefined : selection.id);
  const entry = props.day.entries.find(({ id }) => id === selection.id);
  if (entry && !order && error?.isTransient) return <CachedEntryPanel {...props} entry={entry} />;

  const Details = COMPONENT_BY_KIND[selection.kind];
  return <Details {...props} id={selection.id} />;
}
