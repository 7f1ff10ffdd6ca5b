import type { CoachAccount } from '@padel/core/contract/coachViews.ts';

export type CoachSectionProps = { coach: CoachAccount };
