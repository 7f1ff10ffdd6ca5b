import type {
  BookingSeries,
  ClubBookingDetails,
} from '@padel/core/contract/clubCalendarBookings.ts';

export type SeriesSheetProps = {
  clubId: string;
  booking: ClubBookingDetails;
  series: BookingSeries;
  onClose: () => void;
};
