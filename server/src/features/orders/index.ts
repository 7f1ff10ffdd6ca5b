import type { Feature } from '../../feature.ts';
import { enterCapturedPayment, releaseUnopenedHold } from './cardPayments.ts';
import { expireHolds } from './holds.ts';
import { refundEndedOrders } from './refundEndedOrders.ts';
import { orderRoutes } from './routes.ts';

export const ordersFeature: Feature = {
  routes: orderRoutes,
  periodicJobs: [expireHolds, refundEndedOrders],
  eventHandlers: { paymentCaptured: enterCapturedPayment, checkoutFailed: releaseUnopenedHold },
};
