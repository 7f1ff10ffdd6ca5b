import type { Language } from '@padel/core/enums.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { NotificationMessage } from '../../ports.ts';
import { getTranslator } from '../../translator.ts';

type StoredNotification = {
  type: NotificationType;
  params: Record<string, string | number>;
  actorName: string | null;
};

export function renderNotification(
  { type, params, actorName }: StoredNotification,
  language: Language,
): { title: string; body: string } {
  const t = getTranslator(language);
  // A nested `$t()` reads its language from `replace`.
  const replace = { ...params, lng: language, actorName: actorName ?? t('common.unnamedPlayer') };
  return {
    title: t(`messages.${type}.title`, { replace }),
    body: t(`messages.${type}.body`, { replace }),
  };
}

export function renderMessage(
  notification: StoredNotification & Pick<NotificationMessage, 'path' | 'language'>,
): NotificationMessage {
  const { path, language } = notification;
  return { ...renderNotification(notification, language), path, language };
}
