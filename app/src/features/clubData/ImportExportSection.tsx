import type { Period } from '@padel/core/contract/clubImport.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { downloadFile } from '../../api/downloadFile';
import { useLanguage } from '../../state/language';
import { Button } from '../../ui/Button';
import { ConsoleScreen } from '../../ui/Console';
import { Card } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Heading, Text } from '../../ui/Text';
import { useSectionOpener } from '../clubSettings/useClubSettings';
import { ImportPreviewStep } from './ImportPreviewStep';
import { buildPresetPeriods, PeriodField } from './PeriodField';
import { useBookingImport } from './useBookingImport';

const EXPORT_PRESETS = ['next30Days', 'thisMonth', 'lastMonth', 'lastYear'] as const;

function ExportCard({ clubId }: { clubId: string }) {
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

export function ImportExportSection({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openSection = useSectionOpener();
  const bookingImport = useBookingImport(clubId);
  const { file, outcome, previewRequest, chooseFile } = bookingImport;
  if (file) return <ImportPreviewStep {...bookingImport} />;

  const downloadTemplate = () =>
    downloadFile(
      'GET /clubs/:clubId/import-template',
      { params: { clubId }, query: { language } },
      'booking-template.csv',
    );
  return (
    <ConsoleScreen title={t('bookingImport.sectionTitle')}>
      {outcome && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('bookingImport.done')}
          message={t('bookingImport.doneCounts', outcome)}
        >
          <Button label={t('bookingImport.openCalendar')} onPress={() => openSection('calendar')} />
        </Notice>
      )}
      <Card>
        <Heading>{t('bookingImport.title')}</Heading>
        <Text color="textMuted">{t('bookingImport.explanation')}</Text>
        <PrimaryAction
          icon={Upload}
          label={t('bookingImport.chooseFile')}
          isPending={previewRequest.isPending}
          onPress={chooseFile}
        />
        <Button
          variant="plain"
          icon={Download}
          label={t('bookingImport.downloadTemplate')}
          onPress={downloadTemplate}
        />
      </Card>
      <ExportCard clubId={clubId} />
    </ConsoleScreen>
  );
}
