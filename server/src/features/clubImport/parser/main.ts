// The entry point of the process that `parseFile` forks. It answers one request and exits.
import {
  type ImportRequest,
  type ParsedImport,
  parseImport,
} from '@padel/core/domain/clubImport/parseImport.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { parsePhone } from '../../users/phoneNumbers.ts';
import { readCsv } from './readCsv.ts';
import { isXlsx, readXlsx } from './readXlsx.ts';

export type ParserRequest = ImportRequest & { file: Uint8Array };
export type ParserResponse = ParsedImport | Pick<ApiError, 'code' | 'details'>;

async function handleRequest(request: ParserRequest): Promise<ParserResponse> {
  try {
    const file = Buffer.from(request.file);
    return parseImport(isXlsx(file) ? await readXlsx(file) : readCsv(file), request, parsePhone);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { code: error.code, details: error.details };
  }
}

process.once('message', async (request: ParserRequest) =>
  process.send?.(await handleRequest(request)),
);
