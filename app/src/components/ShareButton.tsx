import { buildMiniAppUrl } from '@padel/core/domain/telegramLinks.ts';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../api/account';
import { shareLink } from '../platform/links';
import { SERVER_ORIGIN } from '../platform/serverOrigin';
import { getTelegramClient } from '../platform/telegram';
import { showToast } from '../state/overlays';
import { Button, type ButtonProps, IconButton } from '../ui/Button';

type ShareButtonProps = {
  text: string;
  path: string;
  /** Another path of the same screen, which makes a shorter Mini App link. */
  miniAppPath?: string;
  /** Makes it a button instead of an icon. */
  label?: string;
  variant?: ButtonProps['variant'];
  /** Shares the web address in Telegram too, for a screen that a TV opens. */
  isForBrowser?: boolean;
};

/** Shares `text` with a link to the screen at `path`. In Telegram the link opens the Mini App. */
export function ShareButton({
  text,
  path,
  miniAppPath = path,
  label,
  variant = 'primary',
  isForBrowser,
}: ShareButtonProps) {
  const { t } = useTranslation();
  const botUsername = useConfig().data?.telegramBotUsername;

  function handlePress() {
    const telegram = getTelegramClient();
    if (telegram) {
      const url =
        botUsername && !isForBrowser
          ? buildMiniAppUrl(botUsername, miniAppPath)
          : SERVER_ORIGIN + path;
      return telegram.shareUrl(url, text);
    }
    return shareLink(text, path).then(
      (outcome) => outcome === 'copied' && showToast(t('common.linkCopied')),
      () => showToast(t('errors.internal_error')),
    );
  }
  if (label) return <Button variant={variant} icon={Share2} label={label} onPress={handlePress} />;
  return <IconButton icon={Share2} label={t('common.share')} onPress={handlePress} />;
}
