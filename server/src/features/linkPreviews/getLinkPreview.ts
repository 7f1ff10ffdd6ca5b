import { setTimeout } from 'node:timers/promises';
import { APP_NAME } from '@padel/core/appName.ts';
import { Id } from '@padel/core/contract/primitives.ts';
import { resolveLaunchPath } from '@padel/core/domain/telegramLinks.ts';
import type { Language } from '@padel/core/enums.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { LinkPreview } from '../../http/webApp/linkPreview.ts';
import { getTranslator } from '../../translator.ts';
import { resolveClubSlug } from '../clubs/slugs.ts';
import { readClubPreview } from './clubPreview.ts';
import { readCoachPreview } from './coachPreview.ts';
import { readClubView } from './firstViews/clubView.ts';
import { readMatchView } from './firstViews/matchView.ts';
import { readTournamentView } from './firstViews/tournamentView.ts';
import {
  readClassPreview,
  readMatchPreview,
  readTournamentPreview,
} from './matchAndTournamentPreviews.ts';
import type { FirstViewReader, PreviewReader } from './previewReader.ts';

/** An unresponsive database delays the app's page by at most this. */
const READ_TIMEOUT_MS = 3000;

type Subject = { readPreview: PreviewReader; readFirstView?: FirstViewReader };

/** Keyed by the first segment of a screen's path, whose second segment is the id or a club's slug. */
const SUBJECTS = new Map<string, Subject>([
  ['clubs', { readPreview: readClubPreview, readFirstView: readClubView }],
  ['c', { readPreview: readClubPreview, readFirstView: readClubView }],
  ['matches', { readPreview: readMatchPreview, readFirstView: readMatchView }],
  ['tournaments', { readPreview: readTournamentPreview, readFirstView: readTournamentView }],
  ['coaches', { readPreview: readCoachPreview }],
  ['classes', { readPreview: readClassPreview }],
]);

async function readSubject(
  context: Context,
  requestUrl: string,
  language: Language,
): Promise<LinkPreview | undefined> {
  const { publicUrl } = context.config;
  const screenUrl = publicUrl + resolveLaunchPath(publicUrl + requestUrl);
  const { pathname: path, searchParams } = new URL(screenUrl);
  const [, collection = '', segment = '', nestedScreen] = path.split('/');
  const subject = SUBJECTS.get(collection);
  const id = collection === 'c' ? (await resolveClubSlug(context.db, segment)).clubId : segment;
  if (!subject || !Id.allows(id)) return undefined;
  const link = { path, query: Object.fromEntries(searchParams), language };
  const [preview, firstView] = await Promise.all([
    subject.readPreview(context, id, language),
    nestedScreen ? undefined : subject.readFirstView?.(context, id, link),
  ]);
  return preview && { ...preview, firstView };
}

/** Returns the app's own preview, with no first view, if `url` has no subject or reading it fails. */
export async function getLinkPreview(
  context: Context,
  url: string,
  language: Language,
): Promise<LinkPreview> {
  try {
    const preview = await Promise.race([
      readSubject(context, url, language),
      setTimeout(READ_TIMEOUT_MS, undefined, { ref: false }),
    ]);
    if (preview) return preview;
  } catch (error) {
    if (!(error instanceof ApiError))
      context.logger.warn({ err: error }, 'reading a link preview failed');
  }
  return { title: APP_NAME, description: getTranslator(language)('linkPreviews.appDescription') };
}
