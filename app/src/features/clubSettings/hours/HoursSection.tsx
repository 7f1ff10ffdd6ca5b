import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { listOverrideRanges, type OverrideRange } from '@padel/core/domain/openingHours.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HoursRow } from '../../../components/HoursRow';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { useFormat, WEEKDAY_INDEXES } from '../../../ui/useFormat';
import { ClubSettingsScreen } from '../ClubSettingsScreen';
import { PriceGapNotice } from '../prices/PriceGapNotice';
import { type SectionProps, useSectionOpener } from '../useClubSettings';
import { OverrideSheet, WeeklyHoursSheet } from './HoursSheets';
import { ReservationsOutsideHours } from './ReservationsOutsideHours';

function Overrides({ club }: { club: ClubSettings }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [editTarget, setEditTarget] = useState<{ override?: OverrideRange }>();
  return (
    <Section title={t('clubSettings.hours.overrides')}>
      <ListCard>
        {listOverrideRanges(club.hoursByDate).map((override) => (
          <HoursRow
            key={override.firstDate}
            label={formatDateRange(override)}
            intervals={override.intervals}
            closedLabel={t('courts.closed')}
            onPress={() => setEditTarget({ override })}
          />
        ))}
        <ListRow
          icon={CalendarPlus}
          color="primary"
          label={t('clubSettings.hours.addOverride')}
          description={t('clubSettings.hours.overrideHint')}
          onPress={() => setEditTarget({})}
        />
      </ListCard>
      {editTarget && (
        <OverrideSheet {...editTarget} club={club} onClose={() => setEditTarget(undefined)} />
      )}
    </Section>
  );
}

export function HoursSection(props: SectionProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const openSection = useSectionOpener();
  const [editedIndexes, setEditedIndexes] = useState<number[]>();
  return (
    <ClubSettingsScreen
      {...props}
      title={t('courts.openingHours')}
      renderFooter={() => (
        <PrimaryAction
          label={t('clubSettings.hours.setWeekly')}
          onPress={() => setEditedIndexes(WEEKDAY_INDEXES)}
        />
      )}
    >
      {(club) => (
        <>
          <PriceGapNotice club={club} onOpenPrices={() => openSection('prices')} />
          <ReservationsOutsideHours clubId={club.id} />
          <ListCard>
            {club.weeklyHours.map((intervals, weekdayIndex) => (
              <HoursRow
                key={weekdayIndex}
                label={formatWeekday(weekdayIndex)}
                intervals={intervals}
                closedLabel={t('courts.closed')}
                onPress={() => setEditedIndexes([weekdayIndex])}
              />
            ))}
          </ListCard>
          <Overrides club={club} />
          {editedIndexes && (
            <WeeklyHoursSheet
              club={club}
              weekdayIndexes={editedIndexes}
              onClose={() => setEditedIndexes(undefined)}
            />
          )}
        </>
      )}
    </ClubSettingsScreen>
  );
}
