import type { CoachApplication } from '@padel/core/contract/coachViews.ts';
import { downloadFile } from '../../api/downloadFile';

export function downloadCertificate(
  coachId: string,
  { id: applicationId, certificateFormat }: CoachApplication,
): Promise<void> {
  const input = { params: { coachId }, query: { applicationId } };
  return downloadFile(
    'GET /coaches/:coachId/certificate',
    input,
    `certificate.${certificateFormat}`,
  );
}
