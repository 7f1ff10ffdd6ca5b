import type { ClubSettings } from '@padel/core/contract/clubSettings.ts';
import type { PricePeriod } from '@padel/core/domain/pricing.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { confirmAction } from '../../../state/overlays';
import { IconButton } from '../../../ui/Button';
import { ChipField } from '../../../ui/fields/Chip';
import type { BoundField } from '../../../ui/fields/Field';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

/** Switches between the current prices (null) and the scheduled changes, and deletes a change. */
export function PricePeriodPicker({
  club,
  periods,
  ...field
}: BoundField<PricePeriod | null> & { club: ClubSettings; periods: readonly PricePeriod[] }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const deletion = useApiMutation('DELETE /clubs/:clubId/prices/:date');
  const selectedPeriod = field.value;
  const formatPeriod = ({ firstDate, lastDate }: PricePeriod) =>
    lastDate
      ? formatDateRange({ firstDate, lastDate })
      : t('clubSettings.prices.scheduled', { date: firstDate });
  const options = [
    { value: null, label: t('clubSettings.prices.current') },
    ...periods.map((period) => ({ value: period, label: formatPeriod(period) })),
  ];

  async function deleteChange({ firstDate, lastDate }: PricePeriod) {
    const isConfirmed = await confirmAction({
      title: t('clubSettings.prices.deleteChange'),
      message: t('clubSettings.prices.deleteChangeMessage'),
      confirmLabel: t('clubSettings.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await deletion.sendRequest({
        params: { clubId: club.id, date: firstDate },
        query: { lastDate: lastDate ?? undefined },
      });
  }
  return (
    <Stack gap={8}>
      <ChipField {...field} label={t('clubSettings.prices.table')} options={options} />
      {selectedPeriod && (
        <Row>
          <Text variant="caption" color="textMuted" isFlexible>
            {t('clubSettings.prices.changeHint')}
          </Text>
          <IconButton
            icon={Trash2}
            color="danger"
            isOutlined
            label={t('clubSettings.prices.deleteChange')}
            onPress={() => deleteChange(selectedPeriod)}
          />
        </Row>
      )}
    </Stack>
  );
}
