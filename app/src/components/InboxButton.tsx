import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../api/useApiQuery';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { createStyles, RADIUS } from '../ui/theme';

export function InboxButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unreadCount =
    useApiQuery('GET /notifications/unread-count', {}, { isShared: true }).data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          unreadCount > 0 ? t('notifications.unread', { unreadCount }) : t('notifications.title')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tabLabel" color="onPrimary" allowFontScaling={false}>
            {unreadCount > 9 ? '9+' : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
