import type * as Native from './calendar';

export const openCalendarDialog: typeof Native.openCalendarDialog = undefined;
