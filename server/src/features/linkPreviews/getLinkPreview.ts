import { APP_NAME } from '@padel/core/appName.ts';
import { Id } from '@padel/core/contract/primitives.ts';
import { resolveLanguage } from '@padel/core/enums.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { LinkPreview } from '../../http/webApp/linkPreview.ts';
import { getTranslator } from '../../translator.ts';
import { resolveClubSlug } from '../clubs/slugs.ts';
import { readClubPreview } from './clubPreview.ts';
import { readCoachPreview } from './coachPreview.ts';
import {
  readClassPreview,
  readMatchPreview,
  readTournamentPreview,
} from './matchAndTournamentPreviews.ts';
import type { PreviewReader } from './previewReader.ts';

/** Keyed by the first segment of a screen's path, whose second segment is the id or a club's slug. */
const PREVIEW_READERS = new Map<string, PreviewReader>([
  ['clubs', readClubPreview],
  ['c', readClubPreview],
  ['matches', readMatchPreview],
  ['tournaments', readTournamentPreview],
  ['coaches', readCoachPreview],
  ['classes', readClassPreview],
]);

/** Returns the app's own preview if `path` has none, or if reading it fails. */
export async function getLinkPreview(
  context: Context,
  path: string,
  acceptLanguage = '',
): Promise<LinkPreview> {
  const language = resolveLanguage(acceptLanguage.split(','));
  const [, collection = '', segment = ''] = path.split('/');
  const readPreview = PREVIEW_READERS.get(collection);
  try {
    const id = collection === 'c' ? (await resolveClubSlug(context.db, segment)).clubId : segment;
    const preview = Id.allows(id) && (await readPreview?.(context, id, language));
    if (preview) return preview;
  } catch (error) {
    if (!(error instanceof ApiError))
      context.logger.warn({ err: error }, 'reading a link preview failed');
  }
  return { title: APP_NAME, description: getTranslator(language)('linkPreviews.appDescription') };
}
