import { splitAmountDue } from '@padel/core/domain/billing/ledger.ts';
import type { Language } from '@padel/core/enums.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { NotificationMessage } from '../../ports.ts';
import { getTranslator } from '../../translator.ts';

type StoredNotification = {
  type: NotificationType;
  params: Record<string, string | number>;
  actorName: string | null;
};

const LINE_KEYS_BY_PARAM = {
  cardReturnTetri: 'orders.returnToCard',
  creditReturnTetri: 'credit.returned',
  unpaidShareTetri: 'shares.reminderLine',
  movedShareTetri: 'shares.moveLine',
  newShareTetri: 'shares.changeLine',
} as const;

/**
 * In `params`, an amount due (`balanceTetri`) and each of `LINE_KEYS_BY_PARAM` add a line to the body,
 * unless 0. Each of the comma-separated `addedTypes` adds its title.
 */
export function renderNotification(
  { type, params, actorName }: StoredNotification,
  language: Language,
): { title: string; body: string } {
  const t = getTranslator(language);
  // A nested `$t()` reads its language from `replace`.
  const interpolationValues = {
    ...params,
    lng: language,
    actorName: actorName ?? t('common.unnamedPlayer'),
  };
  const { dueTetri, overpaidTetri } = splitAmountDue(Number(params.balanceTetri ?? 0));
  const renderTitle = (titleType: NotificationType) =>
    t(`messages.${titleType}.title`, { replace: interpolationValues });
  const addedTypes = (params.addedTypes?.toString().split(',') ?? []) as NotificationType[];
  const bodyLines = [
    t(`messages.${type}.body`, { replace: interpolationValues }),
    ...Object.entries(LINE_KEYS_BY_PARAM).map(
      ([name, key]) => params[name] && t(key, { amountTetri: params[name] }),
    ),
    dueTetri > 0 && t('orders.badges.unpaid', { amountTetri: dueTetri }),
    overpaidTetri > 0 && t('orders.returnInPerson', { amountTetri: overpaidTetri }),
    ...addedTypes.map(renderTitle),
  ];
  return {
    title: renderTitle(type),
    body: bodyLines.filter(Boolean).join('\n'),
  };
}

export function renderMessage(
  notification: StoredNotification & Pick<NotificationMessage, 'path' | 'language'>,
): NotificationMessage {
  const { path, language } = notification;
  return { ...renderNotification(notification, language), path, language };
}
