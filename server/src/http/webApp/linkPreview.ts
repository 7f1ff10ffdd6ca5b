/** Anyone who has the link sees this, without a session. So it never names a player. */
export type LinkPreview = Readonly<{
  title: string;
  description: string;
  imagePath?: string;
  /** Keeps the page out of search engines. */
  isUnlisted?: boolean;
}>;

/** Never rejects: the app's page must also load while the database is unavailable. */
export type LinkPreviewResolver = (path: string, acceptLanguage?: string) => Promise<LinkPreview>;
