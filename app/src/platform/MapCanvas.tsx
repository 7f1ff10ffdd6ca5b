import type { Coordinates } from '@padel/core/domain/coordinates.ts';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

export type MapMarker = Coordinates & Readonly<{ id: string; label: string; opacity?: number }>;

export type MapCanvasProps = {
  bounds: Record<'minLat' | 'maxLat' | 'minLng' | 'maxLng', number>;
  /** The highest initial zoom. */
  zoom: number;
  markers: readonly MapMarker[];
  /** The MapLibre style of the web map. Phones use the system's map. */
  styleUrl: string;
  markerColor: string;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  onError: () => void;
};

export default function MapCanvas({
  bounds: { minLat, maxLat, minLng, maxLng },
  zoom,
  markers,
  markerColor,
  onMarkerPress,
  onMapPress,
}: MapCanvasProps) {
  const spanDegrees = 360 / 2 ** zoom;
  return (
    <MapView
      key={`${minLat},${maxLat},${minLng},${maxLng}`}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: (minLat + maxLat) / 2,
        longitude: (minLng + maxLng) / 2,
        latitudeDelta: maxLat - minLat + spanDegrees,
        longitudeDelta: maxLng - minLng + spanDegrees,
      }}
      onPress={({ nativeEvent }) => onMapPress?.(nativeEvent.coordinate)}
    >
      {markers.map(({ id, label, opacity, latitude, longitude }) => (
        <Marker
          key={id}
          title={label}
          coordinate={{ latitude, longitude }}
          opacity={opacity}
          pinColor={markerColor}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </MapView>
  );
}
