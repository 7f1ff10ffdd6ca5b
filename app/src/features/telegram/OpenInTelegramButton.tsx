import { buildMiniAppUrl } from '@padel/core/domain/telegramLinks.ts';
import { useRoutePath } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/account';
import { openExternalUrl } from '../../platform/links';
import { Button, type ButtonProps } from '../../ui/Button';

/** Opens the Mini App at `path`, or at the current screen. Without a bot it renders nothing. */
export function OpenInTelegramButton({
  path,
  variant,
}: { path?: string } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const botUsername = useConfig().data?.telegramBotUsername;
  const currentPath = useRoutePath() ?? '/';
  if (!botUsername) return null;
  return (
    <Button
      variant={variant}
      icon={Send}
      label={t('telegram.open')}
      onPress={() => openExternalUrl(buildMiniAppUrl(botUsername, path ?? currentPath))}
    />
  );
}
