import { type ColorName, type Tone, TONES } from '../../../ui/theme';

/** Money to collect has a solid fill, and everything else a pale one. */
export function getEntryColors(tone: Tone): { color: ColorName; background: ColorName } {
  return tone === 'primary' || tone === 'danger'
    ? { color: 'onPrimary', background: tone }
    : TONES[tone];
}
