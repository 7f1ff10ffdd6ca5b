import type { Customer } from '@padel/core/contract/customers.ts';
import { useEffect, useEffectEvent } from 'react';
import { useCustomer } from '../../api/useCustomer';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';

/** Calls `onRequest` once with the customer whose page asked for a new booking. */
export function useRequestedBooking(
  clubId: string,
  newBookingCustomerId: string | undefined,
  onRequest: (customer: Customer) => void,
): void {
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const customer = useCustomer(clubId, newBookingCustomerId).data;
  const consumeRequest = useEffectEvent((requestedCustomer: Customer) => {
    updateParams({ newBookingCustomerId: undefined });
    onRequest(requestedCustomer);
  });
  useEffect(() => {
    if (customer) consumeRequest(customer);
  }, [customer]);
}
