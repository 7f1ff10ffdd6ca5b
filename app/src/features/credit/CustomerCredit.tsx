import type { CreditEntry } from '@padel/core/contract/credit.ts';
import type { Customer } from '@padel/core/contract/customers.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiList } from '../../api/useApiList';
import { useClubPermissions } from '../../api/useClubPermissions';
import { useOfferings } from '../../api/useOfferings';
import { MutationButton } from '../../components/MutationButton';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import { InlineAction } from '../../ui/InlineAction';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { CorrectCreditSheet } from './CorrectCreditSheet';

const PAGE_SIZE = 4;

type CustomerProps = { clubId: string; customer: Customer };
type OrderOpener = { onOpenOrder: (order: { id: string }) => void };

export function LinkConfirmationNotice({
  clubId,
  customer: { id: customerId, phone },
}: CustomerProps) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={t('credit.link.message', { phone: formatPhone(phone ?? '') })}>
      <MutationButton
        label={t('credit.link.confirm')}
        routeKey="PUT /clubs/:clubId/customers/:customerId/link-confirmation"
        input={{ params: { clubId, customerId }, body: { expected: { phone } } }}
      />
    </Notice>
  );
}

function CreditEntryRow({ entry, onOpenOrder }: OrderOpener & { entry: CreditEntry }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatName, formatPriceChange } = useFormat();
  const { kind, amountTetri, orderId, actor, reason, occurredAt } = entry;
  return (
    <ListRow
      label={t(`credit.entries.${kind}`)}
      description={joinDetails(formatDayAndTime(occurredAt), actor && formatName(actor), reason)}
      trailing={
        <Text
          variant="bodyStrong"
          color={amountTetri > 0 ? 'success' : 'text'}
          style={styles.amount}
        >
          {formatPriceChange(amountTetri)}
        </Text>
      }
      onPress={orderId ? () => onOpenOrder({ id: orderId }) : undefined}
    />
  );
}

/** The history of a customer's credit, with a manager's correction. */
export function CustomerCredit({ clubId, customer, onOpenOrder }: CustomerProps & OrderOpener) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const query = useApiList('GET /clubs/:clubId/customers/:customerId/credit-entries', {
    params: { clubId, customerId: customer.id },
    query: { limit: PAGE_SIZE },
  });
  const isCreditSold = Boolean(useOfferings(clubId).data?.creditPackages.length);
  const hasHistory = customer.creditTetri > 0 || Boolean(query.data?.items.length);
  if (!hasHistory && !(isCreditSold && hasPermission('correctCredit'))) return null;
  return (
    <Section
      title={t('credit.title')}
      action={
        hasPermission('correctCredit') && (
          <InlineAction
            label={t('credit.correction.action')}
            onPress={() => setIsCorrecting(true)}
          />
        )
      }
    >
      <QueryView query={query} cardCount={1}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="textMuted">{t('credit.none')}</Text>
          ) : (
            <ListCard role="group" aria-label={t('credit.title')}>
              {items.map((entry) => (
                <CreditEntryRow key={entry.id} entry={entry} onOpenOrder={onOpenOrder} />
              ))}
              <ShowMoreButton query={query} />
            </ListCard>
          )
        }
      </QueryView>
      {isCorrecting && (
        <CorrectCreditSheet
          clubId={clubId}
          customer={customer}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
