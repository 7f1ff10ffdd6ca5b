export const REPORT_REASONS = ['profile', 'abuse', 'cheating', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The parts of a profile that an administrator can remove. */
export const PROFILE_FIELDS = ['name', 'photo', 'bio'] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];
