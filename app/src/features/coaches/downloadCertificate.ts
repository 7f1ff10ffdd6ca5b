import type { CoachAccount } from '@padel/core/contract/coaches.ts';
import { downloadFile } from '../../api/downloadFile';

export function downloadCertificate({
  id: coachId,
  application,
}: Pick<CoachAccount, 'id' | 'application'>): Promise<void> {
  const fileName = `certificate.${application.certificateFormat}`;
  return downloadFile('GET /coaches/:coachId/certificate', { params: { coachId } }, fileName);
}
