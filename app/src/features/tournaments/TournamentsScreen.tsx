import { parseEnum } from '@padel/core/enums.ts';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useCity, useSport } from '../../api/account';
import { useApiList } from '../../api/useApiList';
import { CityHeader } from '../../components/CityHeader';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { useIsOnline } from '../../state/connection';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Tabs } from '../../ui/fields/Tabs';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { CachedTournaments } from './CachedTournaments';
import { RejectedScores } from './RejectedScores';
import { TournamentCard } from './TournamentCard';

type Params = ScreenProps<'Tournaments'>;

const PERIODS = ['week', 'later', 'mine'] as const;

export function TournamentsScreen(params: Params) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<Params>();
  const cityId = useCity()?.id;
  const sport = useSport();
  const period = parseEnum(PERIODS, params.period) ?? 'week';
  const query = useApiList('GET /tournaments', { query: { period, cityId, sport } });
  const isListOutdated = !useIsOnline() || Boolean(query.error);
  const listedIds = query.data?.items.map(({ id }) => id) ?? [];
  return (
    <Screen
      title={t('tournaments.title')}
      header={
        <CityHeader title={t('tournaments.title')}>
          <Tabs
            label={t('tournaments.title')}
            options={PERIODS.map((value) => ({ value, label: t(`tournaments.periods.${value}`) }))}
            value={period}
            onChange={(value) => updateParams({ period: value })}
          />
        </CityHeader>
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={
          <>
            <RejectedScores />
            {isListOutdated && <CachedTournaments excludedIds={listedIds} />}
          </>
        }
        floatingAction={{
          icon: Plus,
          label: t('tournaments.create'),
          onPress: () => navigation.navigate('CreateTournament'),
        }}
        renderItem={(tournament) => <TournamentCard tournament={tournament} />}
        emptyState={
          <EmptyState
            icon={Trophy}
            title={t(`tournaments.empty.${period}`)}
            message={t('tournaments.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
