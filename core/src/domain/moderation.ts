export const COMPLAINT_REASONS = ['profile', 'abuse', 'cheating', 'spam', 'other'] as const;
export type ComplaintReason = (typeof COMPLAINT_REASONS)[number];

/** The parts of a profile that an administrator can remove. */
export const PROFILE_FIELDS = ['name', 'photo', 'bio'] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];

export function listFilledFields(user: {
  displayName: string | null;
  photoId: string | null;
  bios: readonly string[];
}): ProfileField[] {
  const values = { name: user.displayName, photo: user.photoId, bio: user.bios[0] };
  return PROFILE_FIELDS.filter((field) => values[field]);
}
