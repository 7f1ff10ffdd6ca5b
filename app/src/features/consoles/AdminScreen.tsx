import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiQuery } from '../../api/useApiQuery';
import { ConsoleLayout } from '../../ui/Console';
import { adminSections } from '../admin/sections';
import { coachAdminSections } from '../coaches/sections';
import { matchAdminSections } from '../matches/sections';
import { moderationSections } from '../moderation/sections';
import { ForbiddenScreen } from './ForbiddenScreen';
import type { ConsoleParams } from './screens';

export const ADMIN_CONSOLE_SECTIONS = [
  ...adminSections,
  ...coachAdminSections,
  ...matchAdminSections,
  ...moderationSections,
];

export default function AdminScreen({ section }: NonNullable<ConsoleParams['Admin']>) {
  const { t } = useTranslation();
  const me = useMe().data;
  const pendingCounts = useApiQuery('GET /admin/pending-counts', me?.isAdmin ? {} : null).data;
  if (!me?.isAdmin) return <ForbiddenScreen />;
  return (
    <ConsoleLayout
      title={t('common.administration')}
      sections={ADMIN_CONSOLE_SECTIONS}
      sectionName={section}
      sectionProps={{}}
      pendingCounts={pendingCounts}
    />
  );
}
