import type { SystemStatus } from '@padel/core/contract/status.ts';
import type { IncidentKind } from '@padel/core/domain/status.ts';
import { formatDecimal } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../state/language';
import { CapacityBar } from '../../ui/CapacityBar';
import { FigureCard } from '../../ui/FigureCard';
import { Row } from '../../ui/layout/Layout';

export function StatusFigures({ status }: { status: SystemStatus }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { incidents, queues, photoSpace, codeTotals } = status;
  const formatCount = (value: number) => formatDecimal(value, 0, language);
  const formatGigabytes = (byteCount: number) => formatDecimal(byteCount / 2 ** 30, 1, language);
  const formatJobCount = (field: 'failedCount' | 'waitingCount') =>
    formatCount((queues ?? []).reduce((sum, queue) => sum + queue[field], 0));
  const getColor = (kind: IncidentKind, subject = '') =>
    incidents.some((incident) => incident.kind === kind && incident.subject === subject)
      ? 'danger'
      : undefined;
  return (
    <Row gap={12} align="stretch" isWrapping>
      {queues ? (
        <>
          <FigureCard
            label={t('status.failedJobs')}
            value={formatJobCount('failedCount')}
            caption={t('status.lastHour')}
            color={getColor('failedJobs')}
          />
          <FigureCard
            label={t('status.queueAge')}
            value={t('common.minutes', {
              minutes: Math.floor(Math.max(0, ...queues.map(({ ageSeconds }) => ageSeconds)) / 60),
            })}
            caption={t('status.waitingJobs', { jobCount: formatJobCount('waitingCount') })}
            color={getColor('jobQueue')}
          />
        </>
      ) : (
        <FigureCard
          label={t('status.queueAge')}
          value="—"
          caption={t('status.unreadableQueue')}
          color="danger"
        />
      )}
      {photoSpace ? (
        <FigureCard
          label={t('status.photoSpace')}
          value={t('status.gigabytes', { size: formatGigabytes(photoSpace.freeBytes) })}
          caption={t('status.freeOf', { size: formatGigabytes(photoSpace.totalBytes) })}
          color={getColor('photos')}
        >
          <CapacityBar
            value={photoSpace.totalBytes - photoSpace.freeBytes}
            max={photoSpace.totalBytes}
            color={getColor('photos')}
          />
        </FigureCard>
      ) : (
        <FigureCard
          label={t('status.photoSpace')}
          value="—"
          caption={t('status.unwritable')}
          color="danger"
        />
      )}
      {codeTotals.map(({ name, usedCount, limit }) => (
        <FigureCard
          key={name}
          label={t(`status.codeTotals.${name}`)}
          value={formatCount(usedCount)}
          caption={t('status.codeLimit', { limit: formatCount(limit) })}
          color={getColor('signInCodes', name)}
        >
          <CapacityBar value={usedCount} max={limit} color={getColor('signInCodes', name)} />
        </FigureCard>
      ))}
    </Row>
  );
}
