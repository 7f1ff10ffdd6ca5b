import { isDeepStrictEqual } from 'node:util';
import {
  NOTIFICATION_POLICIES,
  NOTIFICATION_TOPICS,
} from '@padel/core/domain/notificationPolicies.ts';
import type { NotificationContent } from '../../database/tables/notifications.ts';

/** In order of precedence. */
const HELD_KEYS = [...NOTIFICATION_TOPICS, 'essential', 'notice'] as const;

/** Returns the key of `content` in a window's `heldContents`. */
export function getHeldKey({ type }: NotificationContent): (typeof HELD_KEYS)[number] {
  const { topic, isEssential } = NOTIFICATION_POLICIES[type];
  return topic ?? (isEssential ? 'essential' : 'notice');
}

/**
 * Returns the one notification that ends a window: the first held one that differs from `sentContent`.
 * Its param `addedTypes` lists the others that have a topic.
 */
export function combineHeldContents(
  heldContents: Readonly<Record<string, NotificationContent>>,
  sentContent: NotificationContent | null,
): NotificationContent | undefined {
  const [content, ...otherContents] = HELD_KEYS.flatMap((key) => heldContents[key] ?? []).filter(
    (heldContent) => !isDeepStrictEqual(heldContent, sentContent),
  );
  const addedContents = otherContents.filter(({ type }) => NOTIFICATION_POLICIES[type].topic);
  if (!content || addedContents.length === 0) return content;

  // `content` may have changed the amount due.
  const addedParams = addedContents
    .flatMap(({ params }) => Object.entries(params))
    .filter(([name]) => name !== 'balanceTetri');
  const addedTypes = addedContents.map(({ type }) => type).join();
  return {
    ...content,
    params: { ...Object.fromEntries(addedParams), ...content.params, addedTypes },
  };
}
