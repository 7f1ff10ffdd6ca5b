import { setTimeout } from 'node:timers/promises';
import { APP_NAME } from '@padel/core/appName.ts';
import { Id } from '@padel/core/contract/primitives.ts';
import { resolveLaunchPath } from '@padel/core/domain/telegramLinks.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { LinkPreview, LinkRequest } from '../../http/webApp/linkPreview.ts';
import { getTranslator } from '../../translator.ts';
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
  { url, language, readApi }: LinkRequest,
): Promise<LinkPreview | undefined> {
  const { publicUrl } = context.config;
  const screenUrl = publicUrl + resolveLaunchPath(publicUrl + url);
  const { pathname: path, searchParams } = new URL(screenUrl);
  const [, collection = '', segment = '', nestedScreen] = path.split('/');
  const subject = SUBJECTS.get(collection);
  const id =
    collection === 'c'
      ? (await readApi('GET /club-slugs/:slug', { params: { slug: segment } })).clubId
      : segment;
  if (!subject || !Id.allows(id)) return undefined;
  const link = { path, query: Object.fromEntries(searchParams), language, readApi };
  const readFirstView = nestedScreen ? undefined : subject.readFirstView;
  const [preview, firstView] = await Promise.all([
    subject.readPreview(context, id, language),
    readFirstView?.(context, id, link),
    readFirstView && readApi('GET /config', {}),
  ]);
  return preview && { ...preview, firstView };
}

/** Returns the app's own preview, with no first view, if the URL has no subject or reading it fails. */
export async function getLinkPreview(context: Context, request: LinkRequest): Promise<LinkPreview> {
  try {
    const preview = await Promise.race([
      readSubject(context, request),
      setTimeout(READ_TIMEOUT_MS, undefined, { ref: false }),
    ]);
    if (preview) return preview;
  } catch (error) {
    if (!(error instanceof ApiError))
      context.logger.warn({ err: error }, 'reading a link preview failed');
  }
  return {
    title: APP_NAME,
    description: getTranslator(request.language)('linkPreviews.appDescription'),
  };
}
