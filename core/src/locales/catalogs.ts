import englishDeferred from './en/deferred.ts';
import englishStartup from './en/startup.ts';
import georgianDeferred from './ka/deferred.ts';
import georgianStartup from './ka/startup.ts';
import russianDeferred from './ru/deferred.ts';
import russianStartup from './ru/startup.ts';
import ukrainianDeferred from './uk/deferred.ts';
import ukrainianStartup from './uk/startup.ts';

/** Every section of every language. The app imports the parts on demand instead. */
export const CATALOGS = {
  en: [...englishStartup, ...englishDeferred],
  ka: [...georgianStartup, ...georgianDeferred],
  ru: [...russianStartup, ...russianDeferred],
  uk: [...ukrainianStartup, ...ukrainianDeferred],
} as const;
