export const COMPLAINT_REASONS = ['profile', 'abuse', 'cheating', 'spam', 'other'] as const;
export type ComplaintReason = (typeof COMPLAINT_REASONS)[number];

/** The parts of a profile that an administrator can remove. */
export const PROFILE_FIELDS = ['name', 'photo', 'bio'] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];

type ModeratedProfile = Readonly<{
  displayName: string | null;
  photoId: string | null;
  bios: readonly string[];
}>;

export function getProfileValues({ displayName, photoId, bios }: ModeratedProfile) {
  return { name: displayName, photo: photoId, bio: bios };
}

export function listFilledFields(user: ModeratedProfile): ProfileField[] {
  return PROFILE_FIELDS.filter((field) => getProfileValues(user)[field]?.length);
}
