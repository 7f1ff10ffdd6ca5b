export type ClubSettingsTables = Record<never, never>;
