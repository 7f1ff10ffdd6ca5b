import type { CoachClub } from '@padel/core/contract/coachViews.ts';
import { useTranslation } from 'react-i18next';
import type { BoundField } from '../../../ui/fields/Field';
import { SelectField } from '../../../ui/fields/Select';

/** Renders nothing for a coach with one club. */
export function CoachClubField({
  clubs,
  ...field
}: BoundField<string> & { clubs: readonly CoachClub[] }) {
  const { t } = useTranslation();
  if (clubs.length < 2) return null;
  const options = clubs.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField {...field} label={t('common.club')} options={options} />;
}
