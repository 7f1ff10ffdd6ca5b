import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { refreshQueries, useApiQuery } from '../../api/useApiQuery';
import { IconButton } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { ComponentTable } from './ComponentTable';
import { CrashTable } from './CrashTable';
import { IncidentList } from './IncidentList';
import { QueueTable } from './QueueTable';
import { StatusFigures } from './StatusFigures';

export function StatusSection() {
  const { t } = useTranslation();
  const query = useApiQuery('GET /admin/status', {}, { refreshIntervalMs: MINUTE_MS });
  return (
    <ConsoleScreen
      title={t('status.title')}
      isFullWidth
      actions={<IconButton icon={RefreshCw} label={t('status.refresh')} onPress={refreshQueries} />}
    >
      <QueryView query={query}>
        {(status) => (
          <>
            <IncidentList incidents={status.incidents} />
            <StatusFigures status={status} />
            <ComponentTable components={status.components} />
            <QueueTable queues={status.queues} />
            <CrashTable crashes={status.crashes} />
          </>
        )}
      </QueryView>
    </ConsoleScreen>
  );
}
