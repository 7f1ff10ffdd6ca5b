import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';

export function CertifiedBadge() {
  const { t } = useTranslation();
  return <Badge tone="success" icon={BadgeCheck} label={t('coaches.certified')} />;
}
