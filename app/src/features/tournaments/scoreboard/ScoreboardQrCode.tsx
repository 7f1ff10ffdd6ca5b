import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useConfig } from '../../../api/account';
import { SERVER_ORIGIN } from '../../../platform/serverOrigin';
import { useColors } from '../../../ui/theme';

const QUIET_ZONE_MODULES = 3;

/** `url` opens the phone app if it is installed, and `shortAddress` is for typing. */
export function useScoreboardLink({ id, scoreboardCode }: Scoreboard) {
  const origin = useConfig().data?.publicUrl ?? SERVER_ORIGIN;
  const path = `/tournaments/${id}/scoreboard`;
  return {
    path,
    url: origin + path,
    shortAddress: `${origin.replace(/^https?:\/\//, '')}/tv/${scoreboardCode}`,
  };
}

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function ScoreboardQrCode({ scoreboard, size }: { scoreboard: Scoreboard; size: number }) {
  const { t } = useTranslation();
  const { onCourt, onAccent } = useColors();
  const { url } = useScoreboardLink(scoreboard);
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
