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

/** Holds the chosen file, which the server never stores: each preview and the import send it again. */
export function useBookingImport(clubId: string) {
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
    if (file) requestPreview(file, { ...options, ...change });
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
    previewRequest,
    importRequest,
    chooseFile,
    changeOptions,
    discardFile: () => setFile(undefined),
    submitImport: () =>
      file && importRequest.sendRequest({ params, query: options, file: file.content }),
  };
}

export type BookingImport = ReturnType<typeof useBookingImport>;
