import type { ComponentStatus } from '@padel/core/contract/status.ts';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { StatusTable } from './StatusTable';

const STATE_COLORS: Record<ComponentStatus['state'], ColorName> = {
  disabled: 'textMuted',
  unused: 'textMuted',
  working: 'success',
  unstable: 'warning',
  failing: 'danger',
};

export function ComponentTable({ components }: { components: readonly ComponentStatus[] }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  return (
    <StatusTable
      title={t('status.services')}
      columnLabels={[
        t('status.service'),
        t('status.title'),
        t('status.lastSuccess'),
        t('status.lastFailure'),
      ]}
      rows={components.map(({ name, state, consecutiveFailureCount: failureCount, ...health }) => [
        { text: t(`status.components.${name}`) },
        {
          text: t(`status.states.${state}`),
          color: STATE_COLORS[state],
          detail: failureCount > 1 ? t('status.failuresInRow', { failureCount }) : null,
        },
        { text: health.lastSuccessAt && formatDayAndTime(health.lastSuccessAt) },
        {
          text: health.lastFailureAt && formatDayAndTime(health.lastFailureAt),
          detail: health.lastFailureReason,
        },
      ])}
    />
  );
}
