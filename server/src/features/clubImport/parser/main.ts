// The entry point of the process that `parseFile` forks. It answers one request and exits.
import type { ImportOptions } from '@padel/core/contract/clubImport.ts';
import { type ParsedImport, parseImport } from '@padel/core/domain/clubImport/parseImport.ts';
import type { ImportClub } from '@padel/core/domain/clubImport/readBooking.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { parsePhone } from '../../users/phoneNumbers.ts';
import { readSheets } from './readSheets.ts';

export type ParserRequest = { file: Uint8Array; club: ImportClub; options: ImportOptions };
export type ParserResponse = ParsedImport | Pick<ApiError, 'code' | 'details'>;

async function handleRequest({ file, club, options }: ParserRequest): Promise<ParserResponse> {
  try {
    return parseImport(await readSheets(Buffer.from(file)), club, options, parsePhone);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { code: error.code, details: error.details };
  }
}

process.once('message', async (request: ParserRequest) =>
  process.send?.(await handleRequest(request)),
);
