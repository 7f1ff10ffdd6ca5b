import type { ClubSearchItem } from '@padel/core/contract/availability.ts';
import type { CourtSearch } from '@padel/core/domain/courtSearch.ts';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../ui/layout/List';
import { MapView } from '../../ui/MapView';
import { ClubCard } from './ClubCard';

/** The height of the header, the filters, one club card and the tab bar. */
const SURROUNDING_HEIGHT = 350;
const UNSELECTED_OPACITY = 0.5;

/** The search result as pins, with the card of the selected club under the map. */
export function ClubMap({ clubs, search }: { clubs: ClubSearchItem[]; search: CourtSearch }) {
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedClub = clubs.find(({ id }) => id === selectedId) ?? clubs[0];
  return (
    <>
      <MapView
        height={Math.max(320, height - SURROUNDING_HEIGHT)}
        zoom={13}
        markers={clubs.map(({ id, name, latitude, longitude }) => ({
          id,
          label: name,
          opacity: id === selectedClub?.id ? 1 : UNSELECTED_OPACITY,
          latitude,
          longitude,
        }))}
        onMarkerPress={setSelectedId}
        fallback={
          <ListCard>
            {clubs.map(({ id, name, address }) => (
              <ListRow
                key={id}
                label={name}
                description={address}
                onPress={() => navigation.navigate('Club', { clubId: id })}
              />
            ))}
          </ListCard>
        }
      />
      {selectedClub && <ClubCard club={selectedClub} search={search} />}
    </>
  );
}
