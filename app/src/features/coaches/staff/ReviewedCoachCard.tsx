import type { ReviewedCoach } from '@padel/core/contract/coachViews.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { Row } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';
import { describeApplication } from '../applicationText';
import { downloadCertificate } from '../downloadCertificate';
import type { Denial } from './DenialSheet';

const STATUS_TONES = {
  pending: 'warning',
  certified: 'success',
  rejected: 'danger',
  revoked: 'danger',
} as const;

type ReviewedCoachCardProps = { coach: ReviewedCoach; onDeny: (denial: Denial) => void };

export function ReviewedCoachCard({ coach, onDeny }: ReviewedCoachCardProps) {
  const { t } = useTranslation();
  const { formatName, formatSports } = useFormat();
  const certification = useApiMutation('PUT /admin/coaches/:coachId/certification');
  const { id: coachId, phone, isCertified, application, approvedApplication } = coach;
  // The card can follow a resubmission while the earlier certificate is open in another window.
  const [openedApplicationId, setOpenedApplicationId] = useState<string>();
  const renderDenialButton = (status: Denial['status']) => (
    <Button
      variant="secondaryDestructive"
      label={t(`coachAdmin.decisions.${status}`)}
      onPress={() => onDeny({ coach, status })}
    />
  );

  function openCertificate() {
    setOpenedApplicationId(application.id);
    return downloadCertificate(coachId, application);
  }

  async function certifyCoach() {
    const expected = {
      applicationId: openedApplicationId ?? application.id,
      status: application.status,
    };
    await certification.sendRequest(
      { params: { coachId }, body: { status: 'certified', expected } },
      {
        title: formatName(coach),
        message: t('coachAdmin.certifyMessage'),
        confirmLabel: t('coachAdmin.certify'),
      },
    );
  }
  return (
    <ListCard role="group" aria-label={formatName(coach)}>
      <ListRow
        leading={<Avatar user={coach} />}
        label={formatName(coach)}
        description={joinDetails(formatSports(application.sports), phone && formatPhone(phone))}
        badge={
          <Row gap={4} isWrapping>
            {isCertified && application.status !== 'certified' && (
              <Badge tone="success" label={t('coachApplication.statuses.certified')} />
            )}
            <Badge tone={STATUS_TONES[application.status]} label={describeApplication(t, coach)} />
          </Row>
        }
        isStrong
      />
      {approvedApplication && (
        <ListRow
          icon={FileText}
          label={t('coachAdmin.approvedCertificate')}
          description={formatSports(approvedApplication.sports)}
          onPress={() => downloadCertificate(coachId, approvedApplication)}
        />
      )}
      <ButtonRow padding={8}>
        <Button
          icon={FileText}
          label={t('coachApplication.certificate')}
          onPress={openCertificate}
        />
        {application.status !== 'certified' && (
          <Button
            icon={Check}
            label={t('coachAdmin.certify')}
            isPending={certification.isPending}
            onPress={certifyCoach}
          />
        )}
        {application.status === 'pending' && renderDenialButton('rejected')}
        {isCertified && renderDenialButton('revoked')}
      </ButtonRow>
    </ListCard>
  );
}
