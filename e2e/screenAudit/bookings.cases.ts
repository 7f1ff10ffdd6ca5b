import { buildSlot } from '../../server/test/support/slots.ts';
import { buildConfirmPath, clickButton } from '../support/actions.ts';

export default async function listCases({ demo: { referenceClub, accounts }, scenario }) {
  const player = await scenario.signIn(accounts.player);
  const booking = await player.bookCourt(buildSlot(referenceClub, { startTime: '10:00' }));
  const replacedHold = await player.bookCourt(
    buildSlot(referenceClub, { startTime: '12:00' }),
    'card',
  );
  await player.cancelBooking(replacedHold.id);
  await scenario.finalizePayment(replacedHold.payment.id);
  const payer = await scenario.createPlayer();
  const heldSlot = buildSlot(referenceClub, { startTime: '14:00' });
  const hold = await payer.bookCourt(heldSlot, 'card');
  const role = 'player';
  return [
    {
      name: 'confirm-booking',
      path: buildConfirmPath(buildSlot(referenceClub, { durationMinutes: 90 })),
      role,
    },
    { name: 'slot-alternatives', path: buildConfirmPath(heldSlot), role },
    { name: 'booking', path: `/bookings/${booking.id}`, role },
    {
      name: 'cancel-booking',
      path: `/bookings/${booking.id}`,
      role,
      prepareScreen: (page, t) => clickButton(page, t('bookings.cancel')),
    },
    { name: 'held-booking', path: `/bookings/${hold.id}`, user: payer },
    { name: 'payment-return', path: `/payment-return/booking/${hold.id}` },
  ];
}
