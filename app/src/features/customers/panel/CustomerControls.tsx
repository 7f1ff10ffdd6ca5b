import type { Customer } from '@padel/core/contract/customers.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { formatCustomerName } from '../../../components/texts/customerText';
import { Button } from '../../../ui/Button';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { Stack } from '../../../ui/layout/Layout';
import { ListCard } from '../../../ui/layout/List';
import { Text } from '../../../ui/Text';
import { DiscountRow } from './DiscountRow';
import { MergeSheet } from './MergeSheet';

/** Discount, trust, merge and ban. */
export function CustomerControls({ clubId, customer }: { clubId: string; customer: Customer }) {
  const { t } = useTranslation();
  const [isMerging, setIsMerging] = useState(false);
  const trustUpdate = useApiMutation('PATCH /clubs/:clubId/customers/:customerId');
  const ban = useApiMutation('PATCH /clubs/:clubId/customers/:customerId');
  const params = { clubId, customerId: customer.id };
  const { isBanned, isTrusted, phone } = customer;

  function toggleBan() {
    const confirmation = {
      title: formatCustomerName(t, customer),
      message: t('customers.banMessage'),
      confirmLabel: t('customers.ban'),
      isDestructive: true,
    };
    const input = { params, body: { isBanned: !isBanned } };
    return ban.sendRequest(input, isBanned ? undefined : confirmation);
  }
  return (
    <Stack gap={8}>
      <ListCard>
        <DiscountRow clubId={clubId} customer={customer} />
        <SwitchRow
          label={t('customers.trusted')}
          description={t('customers.trustedHint')}
          value={isTrusted}
          onChange={(isEnabled) =>
            trustUpdate.sendRequest({ params, body: { isTrusted: isEnabled } })
          }
        />
      </ListCard>
      <ButtonRow>
        <Button label={t('customers.merge.title')} onPress={() => setIsMerging(true)} />
        <Button
          variant={isBanned ? 'secondary' : 'secondaryDestructive'}
          label={t(isBanned ? 'customers.unban' : 'customers.ban')}
          isDisabled={!phone}
          isPending={ban.isPending}
          onPress={toggleBan}
        />
      </ButtonRow>
      {!phone && (
        <Text variant="caption" color="textMuted">
          {t('errors.customer_has_no_phone')}
        </Text>
      )}
      {isMerging && (
        <MergeSheet clubId={clubId} customer={customer} onClose={() => setIsMerging(false)} />
      )}
    </Stack>
  );
}
