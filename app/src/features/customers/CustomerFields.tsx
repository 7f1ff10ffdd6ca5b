import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import { formatPhone } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { BoundField } from '../../ui/fields/Field';
import { FieldPair } from '../../ui/fields/FieldPair';
import { TextField } from '../../ui/fields/TextField';
import { useDebouncedValue } from '../../ui/fields/useDebouncedValue';
import { Stack } from '../../ui/layout/Layout';
import { ListCard } from '../../ui/layout/List';
import { useIsWide } from '../../ui/theme';
import { CustomerRow } from './CustomerRows';
import { useCustomerSearch } from './useCustomerSearch';

const MIN_SEARCH_LENGTH = 2;
const SUGGESTION_COUNT = 4;

export const EMPTY_CUSTOMER_VALUES = {
  customerId: undefined as string | undefined,
  customerName: '',
  customerPhone: '',
};
type CustomerValues = typeof EMPTY_CUSTOMER_VALUES;
type FieldName = 'customerName' | 'customerPhone';

/** Returns the body fields that name the picked record, or else the typed customer. */
export function toCustomerChoice({ customerId, customerName, customerPhone }: CustomerValues) {
  return customerId
    ? { customerId }
    : { customerName, customerPhone: customerPhone.trim() || null };
}

/** Keeps the previous suggestions while the next ones load, so that the form does not jump. */
function useSuggestions(clubId: string, typedText: string): readonly CustomerSummary[] {
  const text = useDebouncedValue(typedText);
  const search = text.length >= MIN_SEARCH_LENGTH ? { text, limit: SUGGESTION_COUNT } : null;
  const { data, error } = useCustomerSearch(clubId, search);
  const [page, setPage] = useState(data);
  const isLoading = search !== null && !data && !error;
  if (!isLoading && data !== page) setPage(data);
  if (!page || typedText.length < MIN_SEARCH_LENGTH) return [];
  return page.items.filter(({ name }) => name !== null);
}

type CustomerFieldsProps = {
  clubId: string;
  form: {
    values: CustomerValues;
    updateValues: (change: Partial<CustomerValues>) => void;
    bindField: (name: FieldName) => BoundField<string>;
  };
  onSubmit: () => unknown;
};

/** A name and a number, which suggest existing records. The arrow keys highlight one, and Enter picks it. */
export function CustomerFields({ clubId, form, onSubmit }: CustomerFieldsProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { values, updateValues } = form;
  const [searchedField, setSearchedField] = useState<FieldName>();
  const [highlightedId, setHighlightedId] = useState<string>();
  const suggestions = useSuggestions(clubId, searchedField ? values[searchedField].trim() : '');
  const highlightedIndex = suggestions.findIndex(({ id }) => id === highlightedId);
  const highlightedCustomer = suggestions[highlightedIndex];

  function pickCustomer({ id, name, phone }: CustomerSummary) {
    setSearchedField(undefined);
    updateValues({
      customerId: id,
      customerName: name ?? '',
      customerPhone: formatPhone(phone ?? ''),
    });
  }

  function changeText(name: FieldName, text: string) {
    setSearchedField(name);
    setHighlightedId(undefined);
    // The picked record's number would select that record again, whatever the name.
    updateValues({
      ...(values.customerId && { customerId: undefined, customerPhone: '' }),
      [name]: text,
    });
  }

  const moveHighlight: TextInputProps['onKeyPress'] = (event) => {
    const { key } = event.nativeEvent;
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    event.preventDefault();
    const index = highlightedIndex + (key === 'ArrowDown' ? 1 : -1);
    setHighlightedId(suggestions[Math.min(index, suggestions.length - 1)]?.id);
  };
  const bindInput = (name: FieldName) => ({
    ...form.bindField(name),
    autoComplete: 'off' as const,
    onChange: (text: string) => changeText(name, text),
    onKeyPress: moveHighlight,
    blurOnSubmit: !highlightedCustomer,
    onSubmitEditing: () => (highlightedCustomer ? pickCustomer(highlightedCustomer) : onSubmit()),
  });
  const suggestionList = suggestions.length > 0 && (
    <ListCard role="group" aria-label={t('customers.suggestions')}>
      {suggestions.map((customer) => (
        <CustomerRow
          key={customer.id}
          customer={customer}
          isHighlighted={customer === highlightedCustomer}
          onPress={() => pickCustomer(customer)}
        />
      ))}
    </ListCard>
  );
  // On a phone the keyboard would cover a list below both fields.
  const isListUnderName = !isWide && searchedField === 'customerName';
  return (
    <>
      <FieldPair>
        <Stack gap={8}>
          <TextField
            {...bindInput('customerName')}
            label={t('calendar.customerName')}
            hint={values.customerId && t('customers.existing')}
            autoFocus={isWide}
            autoCapitalize="words"
          />
          {isListUnderName && suggestionList}
        </Stack>
        <TextField
          {...bindInput('customerPhone')}
          label={t('calendar.optionalPhone')}
          inputMode="tel"
        />
      </FieldPair>
      {!isListUnderName && suggestionList}
    </>
  );
}
