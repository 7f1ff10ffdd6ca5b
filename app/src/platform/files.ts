import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { getDownloadDirectory } from './downloadCache';

export type PickedFile = Readonly<{ name: string; content: Uint8Array }>;

/** `excessNames` names the files beyond `maxCount`, which some pickers do not enforce. */
export type FileSelection = Readonly<{ files: PickedFile[]; excessNames: string[] }>;

/** Returns no files if the user cancels. */
export async function pickPhotos(maxCount: number): Promise<FileSelection> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    quality: 0.9,
    // Converts HEIC, which the server does not read, to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const files = await Promise.all(
    (assets ?? []).slice(0, maxCount).map(async ({ uri, fileName }) => ({
      name: fileName ?? '',
      content: await new File(uri).bytes(),
    })),
  );
  return {
    files,
    excessNames: (assets ?? []).slice(maxCount).map(({ fileName }) => fileName ?? ''),
  };
}

export async function pickDocument(mediaTypes: string[]): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mediaTypes, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return undefined;
  const cachedCopy = new File(asset.uri);
  const content = await cachedCopy.bytes();
  cachedCopy.delete();
  return { name: asset.name, content };
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export async function saveFile(
  fileName: string,
  content: ArrayBuffer,
  mediaType: string,
): Promise<void> {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  await file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: mediaType });
}
