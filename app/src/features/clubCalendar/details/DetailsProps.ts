import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';

export type DetailsProps = { day: CalendarDay; id: string; onClose: () => void };
