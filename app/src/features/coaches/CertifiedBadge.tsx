import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StatusText } from '../../ui/StatusText';

export function CertifiedBadge() {
  const { t } = useTranslation();
  return <StatusText color="primary" icon={BadgeCheck} label={t('coaches.certified')} />;
}
