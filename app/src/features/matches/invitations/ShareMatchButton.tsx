import type { Match } from '@padel/core/contract/matchViews.ts';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../../components/ShareButton';
import type { ButtonProps } from '../../../ui/Button';

export function useShareText({ sport, club, startsAt }: Match): string {
  const { t } = useTranslation();
  return t('matches.shareText', { sport: t(`sports.${sport}`), clubName: club.name, startsAt });
}

/** Shares the match's link. Without `variant` it is an icon. */
export function ShareMatchButton({
  match,
  variant,
}: {
  match: Match;
  variant?: ButtonProps['variant'];
}) {
  const { t } = useTranslation();
  const text = useShareText(match);
  return (
    <ShareButton
      text={text}
      path={`/matches/${match.id}`}
      label={variant && t('invitations.shareLink')}
      variant={variant}
    />
  );
}
