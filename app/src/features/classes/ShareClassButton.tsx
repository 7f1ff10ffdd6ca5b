import type { ClassDetails } from '@padel/core/contract/classes.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../components/ShareButton';

export function ShareClassButton({
  groupClass,
  label,
}: {
  groupClass: ClassDetails;
  label?: string;
}) {
  const { t } = useTranslation();
  const { id, title, club, startsAt: timestamp } = groupClass;
  const text = joinDetails(title, club.name, t('common.dateAndTime', { timestamp }));
  return <ShareButton text={text} path={`/classes/${id}`} label={label} />;
}
