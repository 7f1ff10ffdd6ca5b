import englishDeferred from './en/enDeferred.ts';
import englishStartup from './en/enStartup.ts';
import georgianDeferred from './ka/kaDeferred.ts';
import georgianStartup from './ka/kaStartup.ts';
import russianDeferred from './ru/ruDeferred.ts';
import russianStartup from './ru/ruStartup.ts';
import ukrainianDeferred from './uk/ukDeferred.ts';
import ukrainianStartup from './uk/ukStartup.ts';

/** Every section of every language. The app imports the parts on demand instead. */
export const CATALOGS = {
  en: [...englishStartup, ...englishDeferred],
  ka: [...georgianStartup, ...georgianDeferred],
  ru: [...russianStartup, ...russianDeferred],
  uk: [...ukrainianStartup, ...ukrainianDeferred],
} as const;
