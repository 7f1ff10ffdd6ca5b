import type { Language } from '@padel/core/enums.ts';
import type { Context } from '../../context.ts';
import type { LinkPreview } from '../../http/webApp/linkPreview.ts';

/** Returns `undefined` if `id` matches nothing that may be previewed. */
export type PreviewReader = (
  context: Context,
  id: string,
  requestLanguage: Language,
) => Promise<LinkPreview | undefined>;
