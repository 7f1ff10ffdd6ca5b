import type { Order } from '@padel/core/contract/orderViews.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewedMutation } from '../../../api/usePreviewedMutation';
import { Button } from '../../../ui/Button';
import { EffectList } from '../../../ui/feedback/EffectList';
import { RadioList } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { Text } from '../../../ui/Text';
import { isDeskReturn } from './deskTransfers';

type DeskCancellationProps = {
  label: string;
  /** Who is told of the cancellation. */
  message: string;
  order: Order;
  /** The weeks of a booking's series. */
  scope?: SeriesScope;
  onCancelled?: () => void;
};

function CancellationSheet({
  label,
  message,
  order: { id, clubId, kind },
  scope,
  onCancelled,
  onClose,
}: DeskCancellationProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [isCustomerRequest, setIsCustomerRequest] = useState(false);
  const routeKey =
    kind === 'booking'
      ? 'POST /clubs/:clubId/bookings/:bookingId/cancellation'
      : 'POST /clubs/:clubId/reservations/:ownerId/revocation';
  const input = {
    params: { clubId, bookingId: id, ownerId: id },
    body: { isCustomerRequest, scope },
  };
  const cancellation = usePreviewedMutation(routeKey, input, {
    onSuccess: () => {
      onClose();
      onCancelled?.();
    },
  });
  const hasDeskReturn = cancellation.effects?.some(({ outcome }) =>
    outcome?.returns.some(isDeskReturn),
  );
  return (
    <FormSheet
      title={label}
      form={cancellation}
      submitLabel={label}
      submitVariant="destructive"
      onSubmit={cancellation.sendRequest}
      onClose={onClose}
    >
      {kind !== 'tournament' && (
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
      <EffectList effects={cancellation.effects} />
      {hasDeskReturn && <Text>{t('desk.cancellation.returnHint')}</Text>}
      <Text color="textMuted">{message}</Text>
    </FormSheet>
  );
}

/** A button that cancels for the club or for the customer, after listing what that does. */
export function DeskCancellation(props: DeskCancellationProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondaryDestructive" label={props.label} onPress={() => setIsOpen(true)} />
      {isOpen && <CancellationSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
