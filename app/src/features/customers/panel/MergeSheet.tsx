import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import { selectMergedContact } from '@padel/core/domain/customers.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { formatCustomerName } from '../../../components/texts/customerText';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { showToast } from '../../../state/overlays';
import { Field } from '../../../ui/fields/Field';
import { TextField } from '../../../ui/fields/TextField';
import { useSearchField } from '../../../ui/fields/useSearchField';
import { RadioList } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { CustomerList } from '../CustomerLists';

function describeMerge(
  t: TFunction,
  customer: CustomerSummary,
  duplicate: CustomerSummary,
): string {
  const { phone } = selectMergedContact(customer, duplicate);
  const removedPhone = [customer.phone, duplicate.phone].find(
    (candidate) => candidate && candidate !== phone,
  );
  return [
    t('customers.merge.outcome', {
      name: formatCustomerName(t, customer),
      duplicateName: formatCustomerName(t, duplicate),
    }),
    phone && t('customers.merge.keptPhone', { phone: formatPhone(phone) }),
    removedPhone && t('customers.merge.removedPhone', { phone: formatPhone(removedPhone) }),
    duplicate.creditTetri > 0 &&
      t('customers.merge.credit', { creditTetri: customer.creditTetri + duplicate.creditTetri }),
    customer.discountPercent !== duplicate.discountPercent &&
      t('customers.merge.discount', {
        percent: Math.max(customer.discountPercent, duplicate.discountPercent),
      }),
    (customer.isTrusted || duplicate.isTrusted) && t('customers.merge.trusted'),
    (customer.isBanned || duplicate.isBanned) && t('customers.merge.banned'),
    t('customers.merge.irreversible'),
  ]
    .filter(Boolean)
    .join(' ');
}

type MergeSheetProps = { clubId: string; customer: CustomerSummary; onClose: () => void };

function MergeConfirmation({
  clubId,
  customer,
  otherCustomer,
  onMerged,
  onClose,
}: MergeSheetProps & { otherCustomer: CustomerSummary; onMerged: () => void }) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  // Of two numbers, the one with fewer visits is more likely to be mistyped.
  const [isOtherKept, setIsOtherKept] = useState(
    Boolean(customer.phone && otherCustomer.phone) &&
      otherCustomer.visitCount > customer.visitCount,
  );
  const [keptCustomer, duplicate] = isOtherKept
    ? [otherCustomer, customer]
    : [customer, otherCustomer];
  const merge = useApiMutation('POST /clubs/:clubId/customers/:customerId/merges', {
    isErrorInline: true,
    onSuccess: ({ id }) => {
      onMerged();
      updateParams({ customerId: id });
    },
  });
  const params = { clubId, customerId: keptCustomer.id };
  return (
    <FormSheet
      title={t('customers.merge.question')}
      form={merge}
      submitLabel={t('customers.merge.confirm')}
      submitVariant="destructive"
      onSubmit={() => merge.sendRequest({ params, body: { duplicateId: duplicate.id } })}
      onClose={onClose}
    >
      <Field label={t('customers.merge.kept')}>
        <RadioList
          label={t('customers.merge.kept')}
          options={[customer, otherCustomer].map((candidate) => ({
            value: candidate === otherCustomer,
            label: formatCustomerName(t, candidate),
            description: joinDetails(
              candidate.phone ? formatPhone(candidate.phone) : t('customers.noPhone'),
              t('customers.visitCount', { count: candidate.visitCount }),
            ),
          }))}
          value={isOtherKept}
          onChange={setIsOtherKept}
        />
      </Field>
      <Text>{describeMerge(t, keptCustomer, duplicate)}</Text>
    </FormSheet>
  );
}

export function MergeSheet(props: MergeSheetProps) {
  const { clubId, customer, onClose } = props;
  const { t } = useTranslation();
  const { searchText, searchField } = useSearchField(t('customers.merge.search'));
  const [otherCustomer, setOtherCustomer] = useState<CustomerSummary>();
  const selectCustomer = (candidate: CustomerSummary) =>
    customer.isLinked && candidate.isLinked
      ? showToast(t('errors.customers_both_linked'))
      : setOtherCustomer(candidate);
  return (
    <Sheet title={t('customers.merge.title')} onClose={onClose}>
      <TextField {...searchField} placeholder={t('customers.searchPlaceholder')} />
      <CustomerList
        clubId={clubId}
        text={searchText}
        excludedId={customer.id}
        onSelect={selectCustomer}
      />
      {otherCustomer && (
        <MergeConfirmation
          {...props}
          otherCustomer={otherCustomer}
          onMerged={onClose}
          onClose={() => setOtherCustomer(undefined)}
        />
      )}
    </Sheet>
  );
}
