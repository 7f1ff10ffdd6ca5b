import type { Coordinates } from '@padel/core/domain/coordinates.ts';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

export type MapMarker = Coordinates & Readonly<{ id: string; label: string; opacity?: number }>;

export type MapCanvasProps = {
  center: Coordinates;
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
  center,
  zoom,
  markers,
  markerColor,
  onMarkerPress,
  onMapPress,
}: MapCanvasProps) {
  const spanDegrees = 360 / 2 ** zoom;
  return (
    <MapView
      key={`${center.latitude},${center.longitude}`}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: center.latitude,
        longitude: center.longitude,
        latitudeDelta: spanDegrees,
        longitudeDelta: spanDegrees,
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
