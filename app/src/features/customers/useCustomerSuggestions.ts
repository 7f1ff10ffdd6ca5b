import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import { MIN_SUGGESTION_LENGTH } from '@padel/core/domain/customers.ts';
import { isSamePhone } from '@padel/core/domain/phones.ts';
import { useState } from 'react';
import { useApiList } from '../../api/useApiList';
import { useDebouncedValue } from '../../ui/fields/useDebouncedValue';

const DEBOUNCE_MS = 120;

/** A coach's suggestions have only the required fields. */
export type Suggestion = Pick<CustomerSummary, 'id' | 'name' | 'phone'> & Partial<CustomerSummary>;

/**
 * Suggests the records of `clubId`, or else the coach's own. It keeps the previous suggestions while
 * `isLoading`, so that the form does not jump.
 */
export function useCustomerSuggestions(clubId: string | undefined, typedText: string) {
  const text = useDebouncedValue(typedText, DEBOUNCE_MS);
  const body = text.length >= MIN_SUGGESTION_LENGTH ? { text } : null;
  const clubQuery = useApiList(
    'POST /clubs/:clubId/customer-suggestions',
    clubId && body ? { params: { clubId }, body } : null,
  );
  const coachQuery = useApiList(
    'POST /me/coach/customer-suggestions',
    !clubId && body ? { body } : null,
  );
  const { data, error } = clubId ? clubQuery : coachQuery;
  const [page, setPage] = useState(data);
  const isFetching = body !== null && !data && !error;
  if (!isFetching && data !== page) setPage(data);

  const isEnabled = typedText.length >= MIN_SUGGESTION_LENGTH;
  const suggestions: readonly Suggestion[] = (isEnabled && page?.items) || [];
  return { suggestions, isLoading: isEnabled && (isFetching || text !== typedText) };
}

/** Returns the record with the typed number. It gets the order even though it was not picked. */
export function useCustomerByPhone(
  clubId: string | undefined,
  { customerId, customerPhone }: { customerId: string | undefined; customerPhone: string },
): Suggestion | undefined {
  const { suggestions } = useCustomerSuggestions(clubId, customerId ? '' : customerPhone.trim());
  return suggestions.find(({ phone }) => isSamePhone(customerPhone, phone));
}
