import type { Language } from '@padel/core/enums.ts';
import type { ApiReader } from './apiReader.ts';
import type { Markup } from './html.ts';

/** Anyone who has the link sees this, without a session. So it never names a player. */
export type LinkPreview = Readonly<{
  title: string;
  description: string;
  imagePath?: string;
  /** Keeps the page out of search engines. */
  isUnlisted?: boolean;
  /** The screen's content as plain HTML, which the page shows until the app has rendered that screen. */
  firstView?: Markup;
}>;

/** `url` is a path with its query. */
export type LinkRequest = Readonly<{ url: string; language: Language; readApi: ApiReader }>;

/** Never rejects: the app's page must also load while the database is unavailable. */
export type LinkPreviewResolver = (request: LinkRequest) => Promise<LinkPreview>;
