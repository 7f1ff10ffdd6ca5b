import type { Period } from '@padel/core/contract/primitives.ts';
import { formatExportName } from '@padel/core/domain/periods.ts';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../../api/downloadFile';
import { PeriodField } from '../../components/fields/PeriodField';
import { useLanguage } from '../../state/language';
import { Button, type ButtonProps } from '../../ui/Button';
import { ChipField } from '../../ui/fields/Chip';
import { Text } from '../../ui/Text';
import { downloadStatement } from '../payouts/statementRequests';

const TABLE_NAMES = ['booking', 'payment', 'customer', 'statement'] as const;
const PRESETS = ['next30Days', 'thisMonth', 'lastMonth', 'lastYear'] as const;

type ExportFormProps = {
  clubId: string;
  initialTableName: (typeof TABLE_NAMES)[number];
  initialPeriod: Period;
  buttonVariant?: ButtonProps['variant'];
};

export function ExportForm({
  clubId,
  initialTableName,
  initialPeriod,
  buttonVariant,
}: ExportFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [tableName, setTableName] = useState(initialTableName);
  const [period = initialPeriod, setPeriod] = useState<Period>();
  const [isPending, setIsPending] = useState(false);

  function downloadTable() {
    const params = { clubId };
    const query = { language, format: 'xlsx' } as const;
    if (tableName === 'statement')
      return downloadStatement({ viewer: 'club', payeeId: clubId }, period, language);
    if (tableName === 'customer')
      return downloadFile(
        'GET /clubs/:clubId/customer-export',
        { params, query },
        'customers.xlsx',
      );
    return downloadFile(
      `GET /clubs/:clubId/${tableName}-export`,
      { params, query: { ...query, ...period } },
      `${formatExportName(`${tableName}s`, period)}.xlsx`,
    );
  }

  async function handlePress() {
    setIsPending(true);
    await downloadTable();
    setIsPending(false);
  }
  return (
    <>
      <ChipField
        label={t('clubExport.table')}
        options={TABLE_NAMES.map((value) => ({ value, label: t(`clubExport.tables.${value}`) }))}
        value={tableName}
        onChange={setTableName}
      />
      <Text variant="caption" color="textMuted">
        {t(`clubExport.hints.${tableName}`)}
      </Text>
      {tableName !== 'customer' && (
        <PeriodField presets={PRESETS} value={period} onChange={setPeriod} />
      )}
      <Button
        variant={buttonVariant}
        icon={Download}
        label={t('clubExport.download')}
        isPending={isPending}
        onPress={handlePress}
      />
    </>
  );
}
