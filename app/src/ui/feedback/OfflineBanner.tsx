import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { serverStatusAtom, useIsOnline } from '../../state/connection';
import { Icon } from '../Icon';
import { Row } from '../layout/Layout';
import { Text } from '../Text';
import { useColors } from '../theme';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { warningSubtle } = useColors();
  const serverStatus = useAtomValue(serverStatusAtom);
  if (useIsOnline()) return null;
  return (
    <Row role="status" justify="center" padding={8} style={{ backgroundColor: warningSubtle }}>
      <Icon icon={WifiOff} color="warning" size={16} />
      <Text variant="caption" color="warning">
        {message ??
          t(serverStatus === 'unavailable' ? 'connection.unavailable' : 'connection.offline')}
      </Text>
    </Row>
  );
}
