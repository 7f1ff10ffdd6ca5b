import type { Period } from '@padel/core/contract/primitives.ts';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { downloadFile } from '../../api/downloadFile';
import { buildPresetPeriods, PeriodField } from '../../components/PeriodField';
import { useLanguage } from '../../state/language';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';

const EXPORT_PRESETS = ['next30Days', 'thisMonth', 'lastMonth', 'lastYear'] as const;

export function ExportCard({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [isPending, setIsPending] = useState(false);
  const period = chosenPeriod ?? buildPresetPeriods(today).next30Days;

  async function downloadExport() {
    setIsPending(true);
    await downloadFile(
      'GET /clubs/:clubId/booking-export',
      { params: { clubId }, query: { ...period, language } },
      `bookings-${period.firstDate}-${period.lastDate}.csv`,
    );
    setIsPending(false);
  }
  return (
    <Card>
      <Heading>{t('bookingExport.title')}</Heading>
      <PeriodField presets={EXPORT_PRESETS} value={period} onChange={setPeriod} />
      <Button
        icon={Download}
        label={t('bookingExport.download')}
        isPending={isPending}
        onPress={downloadExport}
      />
    </Card>
  );
}
