import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../../api/downloadFile';
import { useLanguage } from '../../state/language';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Card } from '../../ui/layout/Layout';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Heading, Text } from '../../ui/Text';
import { ExportCard } from '../clubExport/ExportCard';
import { useSectionOpener } from '../clubSettings/useClubSettings';
import { ImportPreviewStep } from './ImportPreviewStep';
import { useFileImport } from './useFileImport';

export function ImportExportSection({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openSection = useSectionOpener();
  const fileImport = useFileImport(clubId);
  const { file, outcome, hasCustomers, previewRequest, chooseFile } = fileImport;
  if (file) return <ImportPreviewStep {...fileImport} />;

  const downloadTemplate = () =>
    downloadFile(
      'GET /clubs/:clubId/import-template',
      { params: { clubId }, query: { language, format: 'xlsx' } },
      'booking-template.xlsx',
    );
  return (
    <ConsoleScreen title={t('bookingImport.sectionTitle')}>
      {outcome && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('bookingImport.done')}
          message={t(
            hasCustomers ? 'bookingImport.doneCustomers' : 'bookingImport.doneCounts',
            outcome,
          )}
        >
          <Button
            label={t(hasCustomers ? 'bookingImport.openCustomers' : 'bookingImport.openCalendar')}
            onPress={() => openSection(hasCustomers ? 'customers' : 'calendar')}
          />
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
