import { NOTIFICATION_CATEGORIES } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiMutation } from '../../api/useApiMutation';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { ListCard } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { PermissionNotice } from './PermissionNotice';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const mutedCategories = useMe().data?.mutedCategories ?? [];
  const update = useApiMutation('PATCH /me');
  return (
    <Screen title={t('notifications.title')}>
      <PermissionNotice />
      <Text color="textMuted">{t('notifications.settingsHint')}</Text>
      <ListCard>
        {NOTIFICATION_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            label={t(`notifications.categories.${category}`)}
            value={!mutedCategories.includes(category)}
            isDisabled={update.isPending}
            onChange={(isEnabled) =>
              update.sendRequest({ body: { categoryMuting: { category, isMuted: !isEnabled } } })
            }
          />
        ))}
      </ListCard>
    </Screen>
  );
}
