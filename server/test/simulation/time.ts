import { addMinutes, getWallDate, getWallMinute, MINUTE_MS } from '@padel/core/domain/dates.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { ALL_DAY, TIME_ZONE } from './population.ts';

const GRID_STEP_MS = 30 * MINUTE_MS;
/** Clients keep acting on a resource for this long after its end. */
const RETENTION_MINUTES_BY_POOL = {
  orders: 180,
  courtBlocks: 0,
  tournaments: 120,
  matches: 360,
};

export function isFuture({ clock }, timestamp) {
  return new Date(timestamp) > clock.getTime();
}

/** Returns the business date of `instant`, and its minutes from that date's midnight. */
export function getBusinessTime(instant) {
  const timestamp = formatTimestamp(addMinutes(instant, -ALL_DAY.start), TIME_ZONE);
  return { date: getWallDate(timestamp), startMinute: ALL_DAY.start + getWallMinute(timestamp) };
}

/** Returns a start on the half-hour grid within `hourRange` from now, unless a scenario has set `startHourRange`. */
export function pickStart({ clock, random, startHourRange }, ...hourRange) {
  const [minHours, maxHours] = startHourRange ?? hourRange;
  const stepIndex = Math.floor(clock.getTime() / GRID_STEP_MS);
  return new Date((stepIndex + random.pickInteger(minHours * 2 + 1, maxHours * 2)) * GRID_STEP_MS);
}

/** Moves every clock, lets the bank finish its pending refunds, and evicts ended resources from the pools. */
export function advanceTime(simulation, minuteCount, broadcastOptions?) {
  const { clock, cluster, mocks } = simulation;
  clock.advanceMinutes(minuteCount);
  cluster.broadcastTime(broadcastOptions);
  for (const { status, paymentId } of mocks.bank.listOrders())
    if (status === 'refund_requested') mocks.bank.finalizeRefund(paymentId);
  for (const [poolName, retentionMinutes] of Object.entries(RETENTION_MINUTES_BY_POOL)) {
    const cutoffMs = clock.getTime() - retentionMinutes * MINUTE_MS;
    const pool = simulation[poolName];
    pool.listItems(({ endsAt }) => Date.parse(endsAt) < cutoffMs).forEach(pool.deleteItem);
  }
}

/** Like `advanceTime`, and resolves once every server has run its periodic jobs at the new time. */
export function advanceTimeAndRunJobs(simulation, minuteCount) {
  advanceTime(simulation, minuteCount, { expectsReply: true });
  return simulation.cluster.waitForJobs(simulation.signal);
}
