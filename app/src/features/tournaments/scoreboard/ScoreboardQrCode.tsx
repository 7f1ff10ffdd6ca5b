import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useConfig } from '../../../api/account';
import { SERVER_ORIGIN } from '../../../platform/serverOrigin';
import { useColors } from '../../../ui/theme';

const QUIET_ZONE_MODULES = 3;

export function useScoreboardLink(tournamentId: string) {
  const path = `/tournaments/${tournamentId}/scoreboard`;
  return { path, url: (useConfig().data?.publicUrl ?? SERVER_ORIGIN) + path };
}

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function ScoreboardQrCode({ tournamentId, size }: { tournamentId: string; size: number }) {
  const { t } = useTranslation();
  const { onCourt, onAccent } = useColors();
  const { url } = useScoreboardLink(tournamentId);
  const code = useMemo(() => encode(url, { border: QUIET_ZONE_MODULES }), [url]);
  const pathData = code.data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View role="img" aria-label={t('tournaments.scoreboard.scan')}>
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Rect width={code.size} height={code.size} rx={2} fill={onCourt} />
        <Path d={pathData} fill={onAccent} />
      </Svg>
    </View>
  );
}
