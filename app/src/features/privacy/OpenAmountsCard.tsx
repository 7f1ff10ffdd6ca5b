import type { OpenAmount } from '@padel/core/contract/privacy.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Heading, Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

export function OpenAmountsCard({ amounts }: { amounts: readonly OpenAmount[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Card role="group" aria-label={t('deletion.openAmounts.title')}>
      <Heading>{t('deletion.openAmounts.title')}</Heading>
      {amounts.map(({ kind, counterpartyName, amountTetri, reference }) => (
        <Stack key={[kind, reference, counterpartyName, amountTetri].join()} gap={2}>
          <Row align="flex-start">
            <Text isFlexible>{t(`deletion.openAmounts.kinds.${kind}`)}</Text>
            <Text variant="bodyStrong">{formatPrice(amountTetri)}</Text>
          </Row>
          <Text variant="caption" color="textMuted" selectable>
            {joinDetails(counterpartyName, t('deletion.openAmounts.reference', { reference }))}
          </Text>
        </Stack>
      ))}
      <Notice tone="warning" message={t('deletion.openAmounts.hint')} />
    </Card>
  );
}
