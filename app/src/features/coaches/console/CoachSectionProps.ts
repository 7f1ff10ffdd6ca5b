import type { CoachAccount } from '@padel/core/contract/coaches.ts';

export type CoachSectionProps = { coach: CoachAccount };
