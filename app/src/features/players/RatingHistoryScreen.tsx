import type { RatingHistoryEntry } from '@padel/core/contract/players.ts';
import { parseEnum, SPORTS } from '@padel/core/enums.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { useFormat } from '../../ui/useFormat';
import { formatRatingTransition, RatingDelta } from '../ratings/RatingDelta';

const REASON_ICONS = {
  questionnaire: ClipboardList,
  match: UsersRound,
  verification: BadgeCheck,
  verification_undone: BadgeX,
};

function HistoryRow({ entry }: { entry: RatingHistoryEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatName } = useFormat();
  const { reason, matchId, coach, beforeMilli, afterMilli, createdAt } = entry;
  const change = beforeMilli === null ? undefined : { beforeMilli, afterMilli };
  const ratingText = change ? formatRatingTransition(change) : formatRating(afterMilli);
  return (
    <ListCard>
      <ListRow
        icon={REASON_ICONS[reason]}
        label={t(`players.reasons.${reason}`, {
          replace: { coachName: coach && formatName(coach) },
        })}
        description={`${formatDate(createdAt, 'withYear')}\n${ratingText}`}
        trailing={change && <RatingDelta change={change} />}
        isStrong
        onPress={matchId ? () => navigation.navigate('Match', { matchId }) : undefined}
      />
    </ListCard>
  );
}

export function RatingHistoryScreen({ userId, sport }: ScreenProps<'RatingHistory'>) {
  const { t } = useTranslation();
  const query = useApiList('GET /players/:userId/rating-history', {
    params: { userId },
    query: { sport: parseEnum(SPORTS, sport) },
  });
  return (
    <Screen title={t('players.history')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(entry) => <HistoryRow entry={entry} />}
        emptyState={<EmptyState icon={ClipboardList} title={t('profile.noRating')} />}
      />
    </Screen>
  );
}
