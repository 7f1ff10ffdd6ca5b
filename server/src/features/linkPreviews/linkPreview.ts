import type { Language } from '@padel/core/enums.ts';
import type { Context } from '../../context.ts';

/** Anyone who has the link sees this, without a session. So it never names a player. */
export type LinkPreview = Readonly<{ title: string; description: string; imagePath?: string }>;

/** Returns `undefined` if `id` matches nothing that may be previewed. */
export type PreviewReader = (
  context: Context,
  id: string,
  requestLanguage: Language,
) => Promise<LinkPreview | undefined>;
