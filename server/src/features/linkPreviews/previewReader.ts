import type { Language } from '@padel/core/enums.ts';
import type { Context } from '../../context.ts';
import type { ApiReader } from '../../http/webApp/apiReader.ts';
import type { Markup } from '../../http/webApp/html.ts';
import type { LinkPreview } from '../../http/webApp/linkPreview.ts';

/** Returns `undefined` if `id` matches nothing that may be previewed. */
export type PreviewReader = (
  context: Context,
  id: string,
  requestLanguage: Language,
) => Promise<LinkPreview | undefined>;

export type OpenedLink = Readonly<{
  path: string;
  query: Partial<Record<string, string>>;
  language: Language;
  readApi: ApiReader;
}>;

/** Reads as an anonymous visitor. Returns `undefined` if the link's section has no first view. */
export type FirstViewReader = (
  context: Context,
  id: string,
  link: OpenedLink,
) => Promise<Markup | undefined>;
