import type { ClubSummary } from '@padel/core/contract/clubs.ts';
import type { Sport } from '@padel/core/enums.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import type { FieldProps } from '../../ui/fields/Field';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { SelectField } from '../../ui/fields/Select';
import { useFormat } from '../../ui/useFormat';
import { useClubSearch } from '../useClubSearch';
import { useSportChoice } from './choices';

type ClubFieldProps = Omit<FieldProps<string | undefined>, 'label'>;

/** Picks a club of the selected city and sport. `pinnedClub` is listed first, wherever it is. */
export function ClubField({ pinnedClub, ...field }: ClubFieldProps & { pinnedClub?: ClubSummary }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return (
    <QueryView query={useClubSearch({})} cardCount={1}>
      {({ items: clubs }) => {
        const options = [
          ...(pinnedClub ? [{ value: pinnedClub.id, label: pinnedClub.name }] : []),
          ...clubs
            .filter(({ id }) => id !== pinnedClub?.id)
            .map((club) => ({
              value: club.id,
              label: club.name,
              description: joinDetails(
                formatDistance(club),
                club.address,
                t('courts.courtCount', { count: club.courtCount }),
                club.kind === 'external' && t('courts.bookDirectly'),
              ),
            })),
        ];
        return options.length > 0 ? (
          <SelectField {...field} label={t('common.club')} options={options} />
        ) : (
          <Notice tone="warning" title={t('courts.noClubs')} message={t('courts.noClubsHint')} />
        );
      }}
    </QueryView>
  );
}

/** Picks the sport and then a club. A change of sport clears the club. */
export function SportAndClubFields(field: ClubFieldProps) {
  const sportChoice = useSportChoice();

  function selectSport(sport: Sport) {
    sportChoice.onChange(sport);
    if (sport !== sportChoice.value) field.onChange(undefined);
  }
  return (
    <>
      <SegmentedControl {...sportChoice} onChange={selectSport} />
      <ClubField {...field} />
    </>
  );
}
