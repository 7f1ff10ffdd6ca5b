// MapLibre loads its worker and style sheet by URL, so they are served as static files.
import { cp } from 'node:fs/promises';

for (const fileName of ['maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
  await cp(
    new URL(import.meta.resolve(`maplibre-gl/dist/${fileName}`)),
    new URL(`../app/public/vendor/${fileName}`, import.meta.url),
  );
}
