export const MIN_CLASS_CAPACITY = 2;
export const MAX_CLASS_CAPACITY = 8;

/** The weeks that one request schedules. */
export const MAX_CLASS_WEEKS = 12;

/** A first class starts within this many days, whatever the club's booking horizon. */
export const CLASS_HORIZON_DAYS = 84;

/** A class below its minimum is cancelled at this minute of the day before it. */
export const MINIMUM_CHECK_MINUTE = 1200;
