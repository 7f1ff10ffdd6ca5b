import { formatPhone } from '@padel/core/i18n/format.ts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';
import { formatCustomerName } from '../../components/texts/customerText';
import type { BoundField } from '../../ui/fields/Field';
import { FieldPair } from '../../ui/fields/FieldPair';
import { TextField } from '../../ui/fields/TextField';
import { Stack } from '../../ui/layout/Layout';
import { ListCard } from '../../ui/layout/List';
import { useIsWide } from '../../ui/theme';
import { NewCustomerRow } from './rows/ContactRow';
import { CustomerRow } from './rows/CustomerRow';
import {
  type Suggestion,
  useCustomerByPhone,
  useCustomerSuggestions,
} from './useCustomerSuggestions';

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

export function toCustomerValues({ id, name, phone }: Suggestion): CustomerValues {
  return { customerId: id, customerName: name ?? '', customerPhone: formatPhone(phone ?? '') };
}

type CustomerFieldsProps = {
  /** Absent in a coach's form, which suggests their own records. */
  clubId?: string;
  nameLabel?: string;
  phoneHint?: string;
  form: {
    values: CustomerValues;
    updateValues: (change: Partial<CustomerValues>) => void;
    bindField: (name: FieldName) => BoundField<string>;
  };
  /** Delays Enter, while the price for the picked record loads. */
  isQuoteLoading?: boolean;
  onSubmit?: () => unknown;
};

/**
 * A name and a number, which suggest existing records. Enter picks the highlighted row, which is the
 * first until an arrow key moves it, and submits the form if there is none.
 */
export function CustomerFields({
  clubId,
  nameLabel,
  phoneHint,
  form,
  isQuoteLoading,
  onSubmit,
}: CustomerFieldsProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { values, updateValues } = form;
  const [searchedField, setSearchedField] = useState<FieldName>();
  /** The index after the last suggestion is the row for a new customer. */
  const [highlightedIndex, setHighlightedIndex] = useState(0);
  const typedText = searchedField && !values.customerId ? values[searchedField].trim() : '';
  const { suggestions, isLoading } = useCustomerSuggestions(clubId, typedText);
  const phoneCustomer = useCustomerByPhone(clubId, values);
  const pickCustomer = (customer: Suggestion) => updateValues(toCustomerValues(customer));

  // Enter waits for the suggestions, or a fast typist would book a new customer named "gio".
  const mustWait = isLoading || Boolean(isQuoteLoading);
  const isEnterPendingRef = useRef(false);
  function handleEnter() {
    isEnterPendingRef.current = mustWait;
    if (mustWait) return;
    const customer = suggestions[highlightedIndex];
    if (customer) pickCustomer(customer);
    else onSubmit?.();
  }
  const resumeEnter = useEffectEvent(handleEnter);
  useEffect(() => {
    if (!mustWait && isEnterPendingRef.current) resumeEnter();
  }, [mustWait]);

  function changeText(name: FieldName, text: string) {
    setSearchedField(name);
    setHighlightedIndex(0);
    isEnterPendingRef.current = false;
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
    const rowCount = suggestions.length + 1;
    const step = key === 'ArrowDown' ? 1 : rowCount - 1;
    setHighlightedIndex((index) => (Math.min(index, suggestions.length) + step) % rowCount);
  };
  const bindInput = (name: FieldName) => ({
    ...form.bindField(name),
    autoComplete: 'off' as const,
    autoCorrect: false,
    onChange: (text: string) => changeText(name, text),
    onFocus: () => setHighlightedIndex(name === searchedField ? 0 : Infinity),
    onKeyPress: moveHighlight,
    blurOnSubmit: false,
    onSubmitEditing: handleEnter,
  });
  const suggestionList = suggestions.length > 0 && (
    <ListCard>
      <View role="group" aria-label={t('customers.suggestions')}>
        {suggestions.map((customer, index) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            isCompact
            isHighlighted={index === highlightedIndex}
            onPress={() => pickCustomer(customer)}
          />
        ))}
      </View>
      {!phoneCustomer && (
        <NewCustomerRow
          isHighlighted={highlightedIndex >= suggestions.length}
          onPress={() => setSearchedField(undefined)}
        />
      )}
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
            label={nameLabel ?? t('calendar.customerName')}
            hint={values.customerId && t('customers.existing')}
            autoFocus={isWide}
            autoCapitalize="words"
          />
          {isListUnderName && suggestionList}
        </Stack>
        <TextField
          {...bindInput('customerPhone')}
          label={t('calendar.optionalPhone')}
          hint={
            phoneCustomer
              ? t('customers.phoneOwner', { name: formatCustomerName(t, phoneCustomer) })
              : phoneHint
          }
          inputMode="tel"
        />
      </FieldPair>
      {!isListUnderName && suggestionList}
    </>
  );
}
