import type { ReviewedCoach } from '@padel/core/contract/coaches.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { confirmAction } from '../../../state/overlays';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';
import { downloadCertificate } from '../downloadCertificate';
import type { Refusal } from './RefusalSheet';

const STATUS_TONES = {
  pending: 'warning',
  certified: 'success',
  rejected: 'danger',
  revoked: 'danger',
} as const;

type ReviewedCoachCardProps = { coach: ReviewedCoach; onRefuse: (refusal: Refusal) => void };

export function ReviewedCoachCard({ coach, onRefuse }: ReviewedCoachCardProps) {
  const { t } = useTranslation();
  const { formatName, formatSports } = useFormat();
  const certification = useApiMutation('PUT /admin/coaches/:coachId/certification');
  const { id: coachId, phone, isCertified, application } = coach;
  const renderRefusalButton = (status: Refusal['status']) => (
    <Button
      variant="secondaryDestructive"
      label={t(`coachAdmin.decisions.${status}`)}
      onPress={() => onRefuse({ coach, status })}
    />
  );

  async function certifyCoach() {
    const isConfirmed = await confirmAction({
      title: formatName(coach),
      message: t('coachAdmin.certifyMessage'),
      confirmLabel: t('coachAdmin.certify'),
    });
    if (isConfirmed)
      await certification.sendRequest({ params: { coachId }, body: { status: 'certified' } });
  }
  return (
    <ListCard role="group" aria-label={formatName(coach)}>
      <ListRow
        leading={<Avatar user={coach} />}
        label={formatName(coach)}
        description={joinDetails(formatSports(application.sports), phone && formatPhone(phone))}
        badge={
          <Badge
            tone={STATUS_TONES[application.status]}
            label={t(`coachApplication.statuses.${application.status}`)}
          />
        }
        isStrong
      />
      <ButtonRow padding={8}>
        <Button
          icon={FileText}
          label={t('coachApplication.certificate')}
          onPress={() => downloadCertificate(coach)}
        />
        {application.status !== 'certified' && (
          <Button
            icon={Check}
            label={t('coachAdmin.certify')}
            isPending={certification.isPending}
            onPress={certifyCoach}
          />
        )}
        {application.status === 'pending' && renderRefusalButton('rejected')}
        {isCertified && renderRefusalButton('revoked')}
      </ButtonRow>
    </ListCard>
  );
}
