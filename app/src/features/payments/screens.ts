import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable } from '../../navigation/screenDefinition';

export type PaymentParams = { PaymentReturn: { purpose: string; subjectId: string } };

export const paymentScreens: ScreenTable<PaymentParams> = {
  PaymentReturn: {
    path: 'payment-return/:purpose/:subjectId',
    access: 'public',
    component: playerScreenChunk.getComponent('PaymentReturnScreen'),
  },
};
