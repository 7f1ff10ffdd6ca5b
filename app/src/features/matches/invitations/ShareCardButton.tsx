import type { Match } from '@padel/core/contract/matchViews.ts';
import { buildCardUrl } from '@padel/core/domain/telegramCards.ts';
import { buildMiniAppUrl } from '@padel/core/domain/telegramLinks.ts';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../../api/account';
import { useApiMutation } from '../../../api/useApiMutation';
import { openExternalUrl } from '../../../platform/links';
import { getTelegramClient } from '../../../platform/telegram';
import { useLanguage } from '../../../state/language';
import { Button, type ButtonProps } from '../../../ui/Button';
import { useMatchRole } from '../useMatchRole';
import { useShareText } from './ShareMatchButton';

type ShareCardButtonProps = Pick<ButtonProps, 'variant'> & {
  match: Match;
  /** Shown without a bot, and after the start, when a card has no Join. */
  fallback?: ReactNode;
};

/** Posts the match's card in a Telegram chat. Outside the Mini App, the bot offers the choice of chat. */
export function ShareCardButton({ match, variant, fallback }: ShareCardButtonProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareText = useShareText(match);
  const { isUpcoming } = useMatchRole(match);
  const botUsername = useConfig().data?.telegramBotUsername ?? '';
  const telegram = getTelegramClient();
  const matchId = match.id;

  const sharePlainLink = () =>
    telegram?.shareUrl(buildMiniAppUrl(botUsername, `/matches/${matchId}`), shareText);
  const { sendRequest, isPending } = useApiMutation('POST /matches/:matchId/telegram-cards', {
    // A group can forbid messages through a bot.
    onSuccess: ({ preparedMessageId }) =>
      preparedMessageId
        ? void telegram?.shareMessage?.(preparedMessageId).catch(sharePlainLink)
        : sharePlainLink(),
  });
  if (!botUsername || !isUpcoming) return fallback;

  const shareCard = () =>
    telegram?.shareMessage
      ? sendRequest({ params: { matchId } })
      : openExternalUrl(buildCardUrl(botUsername, { matchId, language }));
  return (
    <Button
      variant={variant}
      icon={Send}
      label={t('telegramCard.share')}
      isPending={isPending}
      onPress={shareCard}
    />
  );
}
