import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import type { PricePeriod } from '@padel/core/domain/pricing.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button, IconButton } from '../../../ui/Button';
import { ChipField } from '../../../ui/fields/Chip';
import type { BoundField } from '../../../ui/fields/Field';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { PriceDatesSheet } from './PriceDatesSheet';
import { usePeriodFormat } from './usePeriodFormat';

/** Switches between the current prices (null) and the scheduled changes, and reschedules or deletes one. */
export function PricePeriodPicker({
  club,
  periods,
  ...field
}: BoundField<PricePeriod | null> & { club: ClubSettings; periods: readonly PricePeriod[] }) {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormat();
  const [editedPeriod, setEditedPeriod] = useState<PricePeriod>();
  const deletion = useApiMutation('DELETE /clubs/:clubId/prices/:date');
  const selectedPeriod = field.value;
  const options = [
    { value: null, label: t('clubSettings.prices.current') },
    ...periods.map((period) => ({ value: period, label: formatPeriod(period) })),
  ];

  function deleteChange({ firstDate, lastDate }: PricePeriod) {
    return deletion.sendRequest(
      {
        params: { clubId: club.id, date: firstDate },
        query: { lastDate: lastDate ?? undefined },
      },
      {
        title: t('clubSettings.prices.deleteChange'),
        message: t('clubSettings.prices.deleteChangeMessage'),
        confirmLabel: t('clubSettings.delete'),
        isDestructive: true,
      },
    );
  }
  return (
    <Stack gap={8}>
      <ChipField {...field} label={t('clubSettings.prices.table')} options={options} />
      {selectedPeriod && (
        <>
          <Text variant="caption" color="textMuted">
            {t('clubSettings.prices.changeHint')}
          </Text>
          <Row>
            <Button
              label={t('clubSettings.prices.changeDates')}
              onPress={() => setEditedPeriod(selectedPeriod)}
            />
            <IconButton
              icon={Trash2}
              color="danger"
              isOutlined
              label={t('clubSettings.prices.deleteChange')}
              onPress={() => deleteChange(selectedPeriod)}
            />
          </Row>
        </>
      )}
      {editedPeriod && (
        <PriceDatesSheet
          club={club}
          period={editedPeriod}
          onSaved={field.onChange}
          onClose={() => setEditedPeriod(undefined)}
        />
      )}
    </Stack>
  );
}
