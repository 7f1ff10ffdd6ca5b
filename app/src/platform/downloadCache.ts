import { Directory, Paths } from 'expo-file-system';

/** A file stays here after its share sheet closes, because the receiving app can read it later. */
export function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export async function deleteDownloads(): Promise<void> {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}
