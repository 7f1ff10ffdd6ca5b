import type { ClubCoach } from '@padel/core/contract/coachViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';

export function ClubCoachCard({ membership }: { membership: ClubCoach }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName, formatSports } = useFormat();
  const acceptance = useApiMutation('PUT /clubs/:clubId/coaches/:coachId');
  const removal = useApiMutation('DELETE /clubs/:clubId/coaches/:coachId');
  const {
    coach,
    sports,
    clubId,
    clubName,
    isAccepted,
    upcomingLessonCount: lessonCount,
  } = membership;
  const params = { clubId, coachId: coach.id };
  const name = formatName(coach);
  const removalLabel = t(isAccepted ? 'common.remove' : 'coaches.decline');

  async function removeCoach() {
    const texts = isAccepted
      ? {
          title: t('clubCoaches.removeTitle', { name }),
          message: t('clubCoaches.removeMessage'),
        }
      : { title: t('clubCoaches.declineTitle'), message: t('clubCoaches.declineMessage') };
    await removal.sendRequest(
      { params },
      { ...texts, confirmLabel: removalLabel, isDestructive: true },
    );
  }
  return (
    <ListCard role="group" aria-label={name}>
      <ListRow
        leading={<Avatar user={coach} />}
        label={name}
        description={joinDetails(
          formatSports(sports),
          isAccepted ? t('coaches.upcomingLessons', { count: lessonCount }) : clubName,
        )}
        badge={!isAccepted && <Badge tone="warning" label={t('clubCoaches.asksToTeach')} />}
        isStrong
        onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
      />
      <ButtonRow padding={8}>
        <Button
          variant="secondaryDestructive"
          label={removalLabel}
          isPending={removal.isPending}
          onPress={removeCoach}
        />
        {!isAccepted && (
          <Button
            icon={Check}
            label={t('coaches.accept')}
            isPending={acceptance.isPending}
            onPress={() => acceptance.sendRequest({ params })}
          />
        )}
      </ButtonRow>
    </ListCard>
  );
}
