import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { getNotificationPermission } from '../../platform/notifications';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { enableNotifications } from './requestNotificationPermission';

/** For users who declined the prompt, or never saw it because they only coach or run a club. */
export function PermissionNotice() {
  const { t } = useTranslation();
  // Like every query, it is read again when the app returns from the system's settings.
  const { data: permission, mutate } = useSWR('notificationPermission', getNotificationPermission);
  if (permission !== 'undetermined' && permission !== 'blocked') return null;
  return (
    <Notice tone="warning" icon={BellOff} title={t('notificationPermission.missing')}>
      <Button
        label={t('notificationPermission.allow')}
        onPress={() => Promise.allSettled([enableNotifications()]).then(() => mutate())}
      />
    </Notice>
  );
}
