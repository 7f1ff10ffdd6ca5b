import { hash } from 'node:crypto';
import type { Effect, EffectPreview } from '@padel/core/contract/effects.ts';
import { DRY_RUN } from '@padel/core/contract/route.ts';
import { ApiError } from './ApiError.ts';

/** Applies the rule of `CONFIRMED_EFFECTS_HEADER`, whose value is `confirmedDigest`. */
export function assertEffectsConfirmed(
  effects: readonly Effect[],
  confirmedDigest: string | undefined,
): void {
  if (!confirmedDigest || (effects.length === 0 && confirmedDigest !== DRY_RUN)) return;
  const lines = effects.map((effect) => JSON.stringify(effect));
  const digest = hash('sha256', lines.sort().join(), 'base64url');
  if (digest !== confirmedDigest)
    throw new ApiError('effects_unconfirmed', { effects, digest } satisfies EffectPreview);
}
