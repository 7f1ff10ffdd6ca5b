import type { VerifiablePlayer } from '@padel/core/contract/coachViews.ts';
import { formatRating, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';

export function VerifiablePlayerRow({
  player,
  onPress,
}: {
  player: VerifiablePlayer;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { ratingMilli, isVerified, isStudent } = player;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar user={player} />}
        label={formatName(player)}
        description={
          ratingMilli === null
            ? t('profile.noRating')
            : joinDetails(
                formatRating(ratingMilli),
                t(isVerified ? 'profile.verified' : 'profile.notVerified'),
              )
        }
        badge={isStudent && <Badge tone="lesson" label={t('coachConsole.verify.yourStudent')} />}
        isStrong
        onPress={onPress}
      />
    </ListCard>
  );
}
