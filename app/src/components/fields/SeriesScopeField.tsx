import type { SeriesScope } from '@padel/core/contract/series.ts';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../state/serverTime';
import type { BoundField } from '../../ui/fields/Field';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';

/** Chooses the week that begins at `startsAt`, or the weeks from it on that have not started. */
export function SeriesScopeField({
  startsAt,
  ...field
}: BoundField<SeriesScope> & { startsAt: string }) {
  const { t } = useTranslation();
  const hasStarted = Date.parse(startsAt) <= useNow();
  return (
    <SegmentedControl<SeriesScope>
      {...field}
      label={t('series.scope.label')}
      options={[
        { value: 'single', label: t('series.scope.single') },
        { value: 'following', label: t(`series.scope.${hasStarted ? 'later' : 'following'}`) },
      ]}
    />
  );
}
