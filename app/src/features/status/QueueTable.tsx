import type { SystemStatus } from '@padel/core/contract/status.ts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';
import { StatusTable } from './StatusTable';

/** Lists only the queues with a failed job or a delay. */
export function QueueTable({ queues }: Pick<SystemStatus, 'queues'>) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const affectedQueues = queues?.filter((queue) => queue.failedCount > 0 || queue.ageSeconds >= 60);
  if (!affectedQueues?.length) return null;
  return (
    <StatusTable
      title={t('status.jobs')}
      columnLabels={[t('status.job'), t('status.failedJobs'), t('status.queueAge')]}
      rows={affectedQueues.map(({ name, failedCount, ageSeconds, waitingCount: jobCount }) => [
        { text: name },
        { text: String(failedCount), color: failedCount > 0 ? 'danger' : undefined },
        jobCount > 0
          ? {
              text: formatDuration(Math.floor(ageSeconds / 60)),
              detail: t('status.waitingJobs', { jobCount }),
            }
          : { text: null },
      ])}
    />
  );
}
