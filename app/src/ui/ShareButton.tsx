import { buildMiniAppUrl } from '@padel/core/domain/telegramLinks.ts';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../api/account';
import { shareLink } from '../platform/links';
import { getTelegramClient } from '../platform/telegram';
import { showToast } from '../state/overlays';
import { Button, IconButton } from './Button';

type ShareButtonProps = {
  text: string;
  path: string;
  /** Makes it a primary button instead of an icon. */
  label?: string;
};

/** Shares `text` with a link to the screen at `path`. In Telegram the link opens the Mini App. */
export function ShareButton({ text, path, label }: ShareButtonProps) {
  const { t } = useTranslation();
  const botUsername = useConfig().data?.telegramBotUsername;

  function handlePress() {
    const telegram = getTelegramClient();
    if (telegram && botUsername) return telegram.shareUrl(buildMiniAppUrl(botUsername, path), text);
    return shareLink(text, path).then(
      (outcome) => outcome === 'copied' && showToast(t('common.linkCopied')),
      () => showToast(t('errors.internal_error')),
    );
  }
  if (label) return <Button variant="primary" icon={Share2} label={label} onPress={handlePress} />;
  return <IconButton icon={Share2} label={t('common.share')} onPress={handlePress} />;
}
