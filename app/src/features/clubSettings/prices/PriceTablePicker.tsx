import type { ClubSettings } from '@padel/core/contract/clubSettings.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { confirmAction } from '../../../state/overlays';
import { IconButton } from '../../../ui/Button';
import { ChipField } from '../../../ui/fields/Chip';
import type { BoundField } from '../../../ui/fields/Field';
import { Row, Stack } from '../../../ui/layout/Layout';

/** Switches between the table in force and the scheduled ones, and deletes a scheduled one. */
export function PriceTablePicker({
  club,
  scheduledDates,
  ...field
}: BoundField<string> & { club: ClubSettings; scheduledDates: readonly string[] }) {
  const { t } = useTranslation();
  const deletion = useApiMutation('DELETE /clubs/:clubId/prices/:date');
  const options = [
    { value: club.businessDate, label: t('clubSettings.prices.current') },
    ...scheduledDates.map((date) => ({
      value: date,
      label: t('clubSettings.prices.scheduled', { date }),
    })),
  ];

  async function deleteTable() {
    const isConfirmed = await confirmAction({
      title: t('clubSettings.prices.deleteTable'),
      message: t('clubSettings.prices.deleteTableMessage'),
      confirmLabel: t('clubSettings.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.sendRequest({ params: { clubId: club.id, date: field.value } });
  }
  return (
    <Row align="flex-end">
      <Stack isFlexible>
        <ChipField {...field} label={t('clubSettings.prices.table')} options={options} />
      </Stack>
      {field.value !== club.businessDate && (
        <IconButton
          icon={Trash2}
          color="danger"
          isOutlined
          label={t('clubSettings.prices.deleteTable')}
          onPress={deleteTable}
        />
      )}
    </Row>
  );
}
