import type { SeriesScope } from '@padel/core/contract/series.ts';
import { i18n } from '../../../state/language';
import type { Confirmation } from '../../../state/overlays';

/** Returns the texts of the dialog that lists a change of several weeks. One week needs none. */
export function describeConfirmation(scope: SeriesScope): Confirmation | undefined {
  if (scope === 'single') return undefined;
  return { title: i18n.t('series.confirmChange'), confirmLabel: i18n.t('effectList.confirm') };
}
