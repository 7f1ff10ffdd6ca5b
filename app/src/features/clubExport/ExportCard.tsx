import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { buildPresetPeriods } from '../../components/fields/PeriodField';
import { Card } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';
import { ExportForm } from './ExportForm';

export function ExportCard({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const { next30Days } = buildPresetPeriods(useToday());
  return (
    <Card>
      <Heading>{t('clubExport.title')}</Heading>
      <ExportForm clubId={clubId} initialTableName="booking" initialPeriod={next30Days} />
    </Card>
  );
}
