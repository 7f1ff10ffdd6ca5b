import type { SystemStatus } from '@padel/core/contract/status.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { StatusTable } from './StatusTable';

export function CrashTable({ crashes }: Pick<SystemStatus, 'crashes'>) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  if (crashes.length === 0) {
    return (
      <Section title={t('status.crashes')}>
        <Card>
          <Text color="textMuted">{t('status.noCrashes')}</Text>
        </Card>
      </Section>
    );
  }
  return (
    <StatusTable
      title={t('status.crashes')}
      columnLabels={[t('status.platform'), t('status.lastReport'), t('status.error')]}
      rows={crashes.map(({ platform, appVersion, reportCount, ...crash }) => [
        { text: joinDetails(t(`status.platforms.${platform}`), appVersion) },
        {
          text: formatDayAndTime(crash.lastReportedAt),
          detail: t('status.reportCount', { reportCount }),
        },
        { text: joinDetails(crash.errorName, crash.screenName), detail: crash.frames.join('\n') },
      ])}
    />
  );
}
