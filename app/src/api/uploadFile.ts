const UPLOAD_TIMEOUT_MS = 300_000;

type Upload = {
  method: string;
  headers: Record<string, string>;
  file: Uint8Array;
  onProgress?: (fraction: number) => void;
};

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function uploadFile(
  url: string,
  { method, headers, file, onProgress }: Upload,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries({
      ...headers,
      'content-type': 'application/octet-stream',
    })) {
      request.setRequestHeader(name, value);
    }
    request.upload.addEventListener('progress', ({ loaded }) => onProgress?.(loaded / file.length));
    request.addEventListener('loadend', () => {
      if (request.status === 0) reject(new Error(`${method} ${url} received no response`));
      else resolve(new Response(request.responseText || null, { status: request.status }));
    });
    request.send(file as Uint8Array<ArrayBuffer>);
  });
}
