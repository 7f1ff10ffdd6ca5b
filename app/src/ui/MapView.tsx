import type { Coordinates } from '@padel/core/domain/coordinates.ts';
import { getBounds } from 'geolib';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../api/account';
import type { MapCanvasProps } from '../platform/MapCanvas';
import { createLazyComponent, LoadBoundary } from './feedback/LoadBoundary';
import { Notice } from './feedback/Notice';
import { Card, Stack } from './layout/Layout';
import { useColors } from './theme';

const MapCanvas = createLazyComponent(() => import('../platform/MapCanvas'));

type MapViewProps = Omit<MapCanvasProps, 'bounds' | 'styleUrl' | 'markerColor' | 'onError'> & {
  height: number;
  /** Without it, the map zooms out until it shows every marker. */
  center?: Coordinates;
  /** Shown under a notice if the map cannot load. */
  fallback?: ReactNode;
};

export function MapView({ height, center, fallback, ...canvas }: MapViewProps) {
  const { t } = useTranslation();
  const { court } = useColors();
  const styleUrl = useConfig().data?.mapStyleUrl;
  const [hasFailed, setHasFailed] = useState(false);
  // It keeps the map's height, so that a late failure moves no button under the user's finger.
  const failure = (
    <Stack justify="center" style={{ minHeight: height }}>
      <Notice tone="neutral" icon={MapPinOff} message={t('courts.mapUnavailable')} />
      {fallback}
    </Stack>
  );
  if (hasFailed) return failure;
  return (
    <LoadBoundary
      shouldKeepResponses
      placeholder={<Card aria-busy style={{ height }} />}
      renderFailure={() => failure}
    >
      <Card padding={0} style={{ height }}>
        {styleUrl ? (
          <MapCanvas
            {...canvas}
            bounds={getBounds(center ? [center] : [...canvas.markers])}
            styleUrl={styleUrl}
            markerColor={court}
            onError={() => setHasFailed(true)}
          />
        ) : null}
      </Card>
    </LoadBoundary>
  );
}
