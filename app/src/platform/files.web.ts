import type * as Native from './files';

async function pickFiles(mediaTypes: string[], maxCount: number): Promise<Native.FileSelection> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mediaTypes.join(),
    multiple: maxCount > 1,
    hidden: true,
  });
  // Safari fires `change` only on an attached element.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const chosenFiles = Array.from(input.files ?? []);
  const files = await Promise.all(
    chosenFiles.slice(0, maxCount).map(async (file) => ({
      name: file.name,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
  return { files, excessNames: chosenFiles.slice(maxCount).map(({ name }) => name) };
}

export const pickPhotos: typeof Native.pickPhotos = (maxCount) =>
  pickFiles(['image/jpeg', 'image/png', 'image/webp'], maxCount);

export const pickDocument: typeof Native.pickDocument = async (mediaTypes) =>
  (await pickFiles(mediaTypes, 1)).files[0];

export const saveFile: typeof Native.saveFile = async (fileName, content, mediaType) => {
  const href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
