import type { Incident } from '@padel/core/contract/status.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../components/MutationButton';
import { Notice } from '../../ui/feedback/Notice';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';

function IncidentNotice({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const { id: incidentId, kind, subject, openedAt, isDismissible, isRecovering } = incident;
  const tone = isRecovering ? 'warning' : 'danger';
  return (
    <Notice tone={tone} icon={TriangleAlert} title={t(`status.incidents.${kind}`)}>
      <Row isWrapping>
        <Text variant="caption" selectable>
          {isRecovering ? t('status.recovering') : t(`status.hints.${kind}`, { subject })}
        </Text>
        <Text variant="caption" color={tone}>
          {t('status.since', { timestamp: openedAt })}
        </Text>
      </Row>
      {isDismissible && (
        <MutationButton
          label={t('status.dismiss')}
          routeKey="PUT /admin/incidents/:incidentId/dismissal"
          input={{ params: { incidentId } }}
          confirmation={{
            title: t('status.dismissTitle'),
            message: t('status.dismissMessage', { subject }),
            isDestructive: true,
          }}
        />
      )}
    </Notice>
  );
}

export function IncidentList({ incidents }: { incidents: readonly Incident[] }) {
  const { t } = useTranslation();
  if (incidents.length === 0) {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title={t('status.noIncidents')}
        message={t('status.noIncidentsHint')}
      />
    );
  }
  return (
    <Stack gap={8}>
      {incidents.map((incident) => (
        <IncidentNotice key={incident.id} incident={incident} />
      ))}
    </Stack>
  );
}
