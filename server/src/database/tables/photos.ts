export type PhotoTables = {
  /** Recent uploads, each recorded before its files are written. */
  photoUploads: { photoId: string; createdAt: Date };
};
