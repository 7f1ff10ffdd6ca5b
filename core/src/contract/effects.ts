import type { EffectType } from '../i18n/catalog.ts';
import type { CancellationOutcome } from './orderViews.ts';

/** Something that a write does to someone's time, place, partners or money. */
export type Effect = Readonly<{
  type: EffectType;
  /** Values that the caller may see, and that a repeated write reproduces. A null `name` is a deleted account. */
  params: Readonly<Record<string, string | number | null>>;
  /** The money of a cancelled order. */
  outcome?: CancellationOutcome;
}>;

/** The details of the error `effects_unconfirmed`. */
export type EffectPreview = Readonly<{ effects: readonly Effect[]; digest: string }>;
