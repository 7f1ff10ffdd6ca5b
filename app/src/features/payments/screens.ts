import type { ScreenTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type PaymentParams = { PaymentReturn: { purpose: string; subjectId: string } };

export const paymentScreens: ScreenTable<PaymentParams> = {
  PaymentReturn: {
    path: 'payment-return/:purpose/:subjectId',
    access: 'public',
    component: createLazyComponent(() => import('./PaymentReturnScreen')),
  },
};
