import type { AdminClub } from '@padel/core/contract/admin.ts';
import type { ClubStatus } from '@padel/core/contract/clubs.ts';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ChipField } from '../../ui/fields/Chip';
import { TextField } from '../../ui/fields/TextField';
import { useSearchField } from '../../ui/fields/useSearchField';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PagedList } from '../../ui/layout/PagedList';
import { Photo } from '../../ui/Photo';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { RADIUS } from '../../ui/theme';
import { ClubBadges } from '../clubSettings/ClubBadges';
import { ClubSheet } from './ClubSheet';
import { ExternalClubSheet } from './ExternalClubSheet';

const STATUSES = ['pending', 'active', 'hidden'] as const;

function ClubRow({ club, onPress }: { club: AdminClub; onPress: () => void }) {
  return (
    <ListCard>
      <ListRow
        leading={
          <Photo
            photoId={club.photoId}
            style={{ width: 52, height: 52, borderRadius: RADIUS.control }}
          />
        }
        label={club.name}
        description={club.address}
        isStrong
        badge={<ClubBadges club={club} />}
        onPress={onPress}
      />
    </ListCard>
  );
}

export function ClubsSection() {
  const { t } = useTranslation();
  const { searchText: search, searchField } = useSearchField(t('admin.clubs.search'));
  const [status, setStatus] = useState<ClubStatus>();
  const [selectedClub, setSelectedClub] = useState<AdminClub>();
  const [isAdding, setIsAdding] = useState(false);
  const query = useApiList('GET /admin/clubs', { query: { status, search } });
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`admin.clubs.statuses.${value}`) })),
  ];
  return (
    <ConsoleScreen
      title={t('admin.clubs.title')}
      isScrollable={false}
      footer={
        <PrimaryAction label={t('admin.clubs.addExternal')} onPress={() => setIsAdding(true)} />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <TextField {...searchField} />
            <ChipField
              label={t('admin.clubs.status')}
              options={statusOptions}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={(club) => <ClubRow club={club} onPress={() => setSelectedClub(club)} />}
        emptyState={
          <EmptyState
            icon={Store}
            title={t('admin.clubs.empty')}
            message={t('admin.clubs.emptyHint')}
          />
        }
      />
      {selectedClub && <ClubSheet club={selectedClub} onClose={() => setSelectedClub(undefined)} />}
      {isAdding && <ExternalClubSheet onClose={() => setIsAdding(false)} />}
    </ConsoleScreen>
  );
}
