import type { ImportPreview } from '@padel/core/contract/clubImport.ts';
import type { RouteQueryInput, RouteResponse } from '@padel/core/contract/types.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { useState } from 'react';
import { RequestError } from '../../api/RequestError';
import { useApiMutation } from '../../api/useApiMutation';
import { pickDocument, type PickedFile } from '../../platform/files';

/** Devices report a CSV file as any of the first five. */
const MEDIA_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export type ImportQuery = RouteQueryInput<'POST /clubs/:clubId/imports'>;

/** The props of a control that answers a question of `preview`. */
export type QuestionProps = {
  preview: ImportPreview;
  options: ImportQuery;
  onChange: (change: ImportQuery) => void;
};

/** An answer belongs to a position in `unknownValues`, so other columns or another table void it. */
function applyChange(options: ImportQuery, change: ImportQuery): ImportQuery {
  const { sheetIndex, defaultMethod, dateOrder } = options;
  if (change.fields) return { defaultMethod, dateOrder, ...change };
  if ('sheetIndex' in change) return change;
  if (change.tableKind) return { sheetIndex, ...change };
  return { ...options, ...(change.dateOrder && { firstDate: undefined }), ...change };
}

/** Holds the chosen file, which the server never stores: each preview and the import send it again. */
export function useFileImport(clubId: string) {
  const params = { clubId };
  const [file, setFile] = useState<PickedFile>();
  const [options, setOptions] = useState<ImportQuery>({});
  const [preview, setPreview] = useState<ImportPreview>();
  const [outcome, setOutcome] = useState<RouteResponse<'POST /clubs/:clubId/imports'>>();
  const previewRequest = useApiMutation('POST /clubs/:clubId/import-previews', {
    isErrorInline: true,
    onSuccess: setPreview,
  });
  const importRequest = useApiMutation('POST /clubs/:clubId/imports', {
    isErrorInline: true,
    onSuccess: (response) => {
      setOutcome(response);
      setFile(undefined);
    },
    // A slot was taken after the preview, which must now show that row.
    onError: ({ code }) => code === 'import_has_errors' && changeOptions({}),
  });

  function requestPreview({ content }: PickedFile, query: ImportQuery) {
    setOptions(query);
    setPreview(undefined);
    if (content.length > LIMITS.importBytes) {
      const maxMegabytes = LIMITS.importBytes / 2 ** 20;
      previewRequest.setError(new RequestError('payload_too_large', { maxMegabytes }));
    } else if (content.length === 0) previewRequest.setError(new RequestError('import_empty'));
    else void previewRequest.sendRequest({ params, query, file: content });
  }

  function changeOptions(change: ImportQuery) {
    if (file) requestPreview(file, applyChange(options, change));
  }

  async function chooseFile() {
    const pickedFile = await pickDocument(MEDIA_TYPES);
    if (!pickedFile) return;
    setFile(pickedFile);
    setOutcome(undefined);
    importRequest.setError(undefined);
    requestPreview(pickedFile, {});
  }

  return {
    file,
    options,
    preview: previewRequest.isPending ? undefined : preview,
    outcome,
    hasCustomers: preview?.tableKind === 'customers',
    previewRequest,
    importRequest,
    chooseFile,
    changeOptions,
    discardFile: () => setFile(undefined),
    submitImport: () =>
      file && importRequest.sendRequest({ params, query: options, file: file.content }),
  };
}

export type FileImport = ReturnType<typeof useFileImport>;
