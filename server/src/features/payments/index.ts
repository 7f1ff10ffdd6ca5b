import type { Feature } from '../../feature.ts';
import { registerPaymentCallback } from './paymentCallback.ts';
import { checkPendingPayments } from './paymentStatus.ts';
import { processDueRefunds, processRefundJob } from './refunds.ts';

export const paymentsFeature: Feature = {
  registerPlugin: registerPaymentCallback,
  jobs: [processRefundJob],
  periodicJobs: [checkPendingPayments, processDueRefunds],
};
