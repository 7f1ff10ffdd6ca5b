import type { CancellationTerms, Order } from '@padel/core/contract/orders.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../../api/RequestError';
import { formatCustomerName, getCustomerContact } from '../../../components/customerText';
import { describeCancellation, getCustomerCancellation } from '../../../components/orderText';
import { useNow } from '../../../state/serverTime';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Stack } from '../../../ui/layout/Layout';
import { RadioList } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

type DeskCancellationProps = {
  label: string;
  /** What else the cancellation does, apart from money. */
  message: string;
  order: Order;
  /** The other weeks of a series that are cancelled with `order`. */
  laterOrders?: readonly CancellationTerms[];
  mutation: { isPending: boolean; error: RequestError | undefined };
  /** Resolves to whether the order was cancelled. */
  onConfirm: (body: { isCustomerRequest: boolean; expectedFeeTetri: number }) => Promise<boolean>;
};

function CancellationSheet({
  label,
  message,
  order,
  laterOrders,
  mutation,
  onConfirm,
  onClose,
}: DeskCancellationProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange } = useFormat();
  const now = new Date(useNow());
  const [isCustomerRequest, setIsCustomerRequest] = useState(false);
  const getOutcome = (terms: CancellationTerms) =>
    isCustomerRequest ? getCustomerCancellation(terms, now) : terms.cancellationOutcomes.free;
  const outcome = (laterOrders ?? []).map(getOutcome).reduce(
    (sum, { feeTetri, dueTetri, returns }) => ({
      feeTetri: sum.feeTetri + feeTetri,
      dueTetri: sum.dueTetri + dueTetri,
      returns: sum.returns.concat(returns),
    }),
    getOutcome(order),
  );
  const hasDeskReturn = outcome.returns.some(({ receivedBy }) => receivedBy === 'club');

  async function cancelOrder() {
    if (await onConfirm({ isCustomerRequest, expectedFeeTetri: getOutcome(order).feeTetri }))
      onClose();
  }
  return (
    <FormSheet
      title={label}
      form={{ ...mutation, isDirty: false }}
      submitLabel={label}
      submitVariant="destructive"
      onSubmit={cancelOrder}
      onClose={onClose}
    >
      <Stack gap={4}>
        <Text variant="bodyStrong">
          {joinDetails(
            formatCustomerName(t, getCustomerContact(order)),
            formatDayAndTimeRange(order),
            laterOrders && t('calendar.series.weeks', { count: laterOrders.length + 1 }),
          )}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Stack>
      {order.kind !== 'tournament' && (
        <RadioList
          label={t('desk.cancellation.initiator')}
          options={(['club', 'customer'] as const).map((initiator) => ({
            value: initiator === 'customer',
            label: t(`desk.cancellation.${initiator}`),
            description: t(`desk.cancellation.${initiator}Hint`),
          }))}
          value={isCustomerRequest}
          onChange={setIsCustomerRequest}
        />
      )}
      <Notice
        tone={outcome.feeTetri > 0 || hasDeskReturn ? 'warning' : 'primary'}
        title={describeCancellation(t, outcome)}
        message={hasDeskReturn ? t('desk.cancellation.returnHint') : undefined}
      />
    </FormSheet>
  );
}

/** A button that cancels for the club or for the customer, after stating the fee and what goes back. */
export function DeskCancellation(props: DeskCancellationProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondaryDestructive" label={props.label} onPress={() => setIsOpen(true)} />
      {isOpen && <CancellationSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
