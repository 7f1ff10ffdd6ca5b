import type { Language } from '@padel/core/enums.ts';
import type { Markup } from './html.ts';

/** A screen's content as plain HTML, which the page shows until the app has rendered that screen. */
export type FirstView = Readonly<{
  markup: Markup;
  /** True if the app's screen is outside the startup bundle. */
  isLazyScreen: boolean;
}>;

/** Anyone who has the link sees this, without a session. So it never names a player. */
export type LinkPreview = Readonly<{
  title: string;
  description: string;
  imagePath?: string;
  /** Keeps the page out of search engines. */
  isUnlisted?: boolean;
  firstView?: FirstView;
}>;

/**
 * `url` is a path with its query. Never rejects: the app's page must also load while the database is
 * unavailable.
 */
export type LinkPreviewResolver = (url: string, language: Language) => Promise<LinkPreview>;
