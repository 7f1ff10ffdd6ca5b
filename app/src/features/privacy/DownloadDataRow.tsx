import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../../api/downloadFile';
import { ListRow } from '../../ui/layout/List';

export function DownloadDataRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Download}
      label={t('privacy.download')}
      onPress={() => downloadFile('GET /me/export', {}, 'my-data.json')}
    />
  );
}
