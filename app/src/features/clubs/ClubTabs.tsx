import type { ClubDetails } from '@padel/core/contract/clubs.ts';
import type { ClubTab, PageSection } from '@padel/core/domain/clubTabs.ts';
import type { Sport } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useSportChoice } from '../../components/fields/choices';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Tabs } from '../../ui/fields/Tabs';

export function ClubTabs({ club, hasBothSports, section, sport }: ClubTab & { club: ClubDetails }) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'Club'>>();
  const sportChoice = useSportChoice();
  const bookingTabs = hasBothSports
    ? sportChoice.options
    : [{ value: sport, label: t('courts.sections.book') }];

  function selectTab(tab: Sport | PageSection) {
    if (tab === 'events' || tab === 'info') return updateParams({ section: tab });
    if (hasBothSports) sportChoice.onChange(tab);
    return updateParams({ section: 'book' });
  }
  return (
    <Tabs<Sport | PageSection>
      label={club.name}
      options={[
        ...(club.kind === 'managed' ? bookingTabs : []),
        { value: 'events', label: t('clubPage.events') },
        { value: 'info', label: t('courts.sections.info') },
      ]}
      value={section === 'book' ? sport : section}
      onChange={selectTab}
    />
  );
}
