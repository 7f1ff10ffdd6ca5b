import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../../api/account';
import { SERVER_ORIGIN } from '../../../platform/serverOrigin';
import { QrCode } from '../../../ui/QrCode';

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

export function ScoreboardQrCode({ scoreboard, size }: { scoreboard: Scoreboard; size: number }) {
  const { t } = useTranslation();
  const { url } = useScoreboardLink(scoreboard);
  return <QrCode url={url} label={t('tournaments.scoreboard.scan')} size={size} />;
}
