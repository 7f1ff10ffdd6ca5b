import type { Match } from '@padel/core/contract/matches.ts';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../components/ShareButton';
import type { ButtonProps } from '../../ui/Button';

/** Shares the match's link. Without `variant` it is an icon. */
export function ShareMatchButton({
  match,
  variant,
}: {
  match: Match;
  variant?: ButtonProps['variant'];
}) {
  const { t } = useTranslation();
  const { id, sport, club, startsAt } = match;
  return (
    <ShareButton
      text={t('matches.shareText', { sport: t(`sports.${sport}`), clubName: club.name, startsAt })}
      path={`/matches/${id}`}
      label={variant && t('invitations.shareLink')}
      variant={variant}
    />
  );
}
