import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { isReconnectingAtom, serverStatusAtom, useIsOnline } from '../../state/connection';
import { Icon } from '../Icon';
import { Row } from '../layout/Layout';
import { Text } from '../Text';
import { useColors } from '../theme';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { warningSubtle } = useColors();
  const serverStatus = useAtomValue(serverStatusAtom);
  const isReconnecting = useAtomValue(isReconnectingAtom);
  const isOnline = useIsOnline();
  if (isOnline && !isReconnecting) return null;
  const offlineMessage =
    message ?? t(serverStatus === 'unavailable' ? 'connection.unavailable' : 'connection.offline');
  return (
    <Row role="status" justify="center" padding={8} style={{ backgroundColor: warningSubtle }}>
      <Icon icon={WifiOff} color="warning" size={16} />
      <Text variant="caption" color="warning">
        {isOnline ? t('connection.reconnecting') : offlineMessage}
      </Text>
    </Row>
  );
}
