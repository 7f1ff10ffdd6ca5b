import { getRoofKey } from '@padel/core/i18n/courts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { LIMITS } from '@padel/core/limits.ts';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/Badge';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { ClubSettingsScreen } from '../ClubSettingsScreen';
import { ReservationsOutsideHours } from '../hours/ReservationsOutsideHours';
import { PriceGapNotice } from '../prices/PriceGapNotice';
import { type SectionProps, useSectionOpener } from '../useClubSettings';
import { EditCourtSheet, NewCourtSheet } from './CourtSheets';

export function CourtsSection(props: SectionProps) {
  const { t } = useTranslation();
  const openSection = useSectionOpener();
  const [editedCourtId, setEditedCourtId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const limit = LIMITS.courtsPerClub;
  return (
    <ClubSettingsScreen
      {...props}
      title={t('courts.title')}
      renderFooter={({ courts }) => (
        <PrimaryAction
          label={t('clubSettings.courts.add')}
          disabledReason={
            courts.length >= limit ? t('errors.club_court_limit_reached', { limit }) : undefined
          }
          onPress={() => setIsAdding(true)}
        />
      )}
    >
      {(club) => (
        <>
          <PriceGapNotice club={club} onOpenPrices={() => openSection('prices')} />
          {club.courts.length === 0 ? (
            <EmptyState
              icon={LayoutGrid}
              title={t('clubSettings.courts.empty')}
              message={t('clubSettings.courts.emptyHint')}
            />
          ) : (
            <ListCard>
              {club.courts.map((court) => (
                <ListRow
                  key={court.id}
                  label={court.name}
                  isStrong={!court.isArchived}
                  description={joinDetails(t(`sports.${court.sport}`), t(getRoofKey(court)))}
                  badge={
                    court.isArchived && (
                      <Badge tone="neutral" label={t('clubSettings.courts.archived')} />
                    )
                  }
                  onPress={() => setEditedCourtId(court.id)}
                />
              ))}
            </ListCard>
          )}
          {club.courts.some(({ isArchived }) => isArchived) && (
            <ReservationsOutsideHours clubId={club.id} />
          )}
          {isAdding && <NewCourtSheet club={club} onClose={() => setIsAdding(false)} />}
          {club.courts.map(
            (court) =>
              court.id === editedCourtId && (
                <EditCourtSheet
                  key={court.id}
                  club={club}
                  court={court}
                  onClose={() => setEditedCourtId(undefined)}
                />
              ),
          )}
        </>
      )}
    </ClubSettingsScreen>
  );
}
