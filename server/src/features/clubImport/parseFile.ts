import { fork } from 'node:child_process';
import { join } from 'node:path';
import type { ParsedImport } from '@padel/core/domain/clubImport/parseImport.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { ParserRequest, ParserResponse } from './parser/main.ts';

const PARSER_PATH = join(import.meta.dirname, 'parser/main.ts');
const PARSER_HEAP_OPTIONS = ['--max-old-space-size=96', '--max-semi-space-size=4'];
const PARSER_TIMEOUT_MS = 30_000;

function runParser(request: ParserRequest): Promise<ParserResponse> {
  return new Promise((resolve, reject) => {
    fork(PARSER_PATH, {
      env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE },
      execArgv: PARSER_HEAP_OPTIONS,
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: PARSER_TIMEOUT_MS,
    })
      .once('message', resolve)
      .on('error', reject)
      // Both the heap limit and the timeout end the process with a signal.
      .once('close', (exitCode, signal) =>
        reject(
          signal
            ? new ApiError('import_too_complex')
            : new Error(`The import parser exited with code ${exitCode} and no response`),
        ),
      )
      .send(request);
  });
}

/** Parses in a child process, so that no file can block the event loop or exhaust the server's heap. */
export async function parseFile(request: ParserRequest): Promise<ParsedImport> {
  const response = await runParser(request);
  if ('code' in response) throw new ApiError(response.code, response.details);
  const { sheetIndex, tableKind } = request.options;
  const rowCount = Math.max(response.layout.rowCount, response.rows.length);
  // After a choice that finds no rows, the preview must still offer the other choices.
  if (rowCount === 0 && (sheetIndex ?? tableKind) === undefined) throw new ApiError('import_empty');
  if (rowCount > LIMITS.importRows)
    throw new ApiError('import_too_many_rows', { maxRows: LIMITS.importRows });
  return response;
}
