import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { EmptyState } from './StateViews';

export function ForbiddenScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={Lock} title={t('errors.forbidden')} />
    </Screen>
  );
}
