import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../ui/layout/List';
import { DownloadDataRow } from './DownloadDataRow';

export function PrivacySettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon={Ban}
        label={t('safety.blockedPlayers')}
        onPress={() => navigation.navigate('BlockedPlayers')}
      />
      <DownloadDataRow />
      <ListRow
        icon={Trash}
        label={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}
