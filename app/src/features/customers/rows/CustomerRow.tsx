import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../ui/useFormat';
import type { Suggestion } from '../useCustomerSuggestions';
import { ContactRow, type RowProps } from './ContactRow';
import { CustomerBalance } from './CustomerBalance';
import { VisitColumns } from './CustomerColumns';

type CustomerRowProps = RowProps & {
  customer: Suggestion;
  isInTable?: boolean;
  /** Omits the visits, so that several rows fit above a phone's keyboard. */
  isCompact?: boolean;
};

export function CustomerRow({ customer, isInTable, isCompact, ...row }: CustomerRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const {
    phone,
    isTrusted,
    isBanned,
    lastVisitDate,
    visitCount = 0,
    noShowCount = 0,
    discountPercent = 0,
  } = customer;
  const contactLine = joinDetails(
    phone ? formatPhone(phone) : t('customers.noPhone'),
    isTrusted && t('customers.trusted'),
    discountPercent > 0 && `−${discountPercent}%`,
    isBanned && t('customers.banned'),
  );
  const visitDetails = [
    lastVisitDate && formatDate(lastVisitDate, 'shortDayMonth'),
    visitCount > 0 && t('customers.visitCount', { count: visitCount }),
    noShowCount > 0 && t('customers.noShowCount', { count: noShowCount }),
  ];
  const visitLine = joinDetails(...visitDetails.map((text) => text && text.replace(' ', '\u00A0')));
  return (
    <ContactRow
      {...row}
      contact={customer}
      description={
        isInTable || isCompact || !visitLine ? contactLine : `${contactLine}\n${visitLine}`
      }
      counts={isInTable && <VisitColumns customer={customer} />}
      balance={<CustomerBalance customer={customer} isZeroShown={isInTable} />}
    />
  );
}
