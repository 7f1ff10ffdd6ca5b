import type { Match } from '@padel/core/contract/matchViews.ts';
import { getResultAction } from '@padel/core/domain/matches.ts';
import { parseEnum } from '@padel/core/enums.ts';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useCity, useSport } from '../../api/account';
import { useApiList } from '../../api/useApiList';
import { CityHeader } from '../../components/CityHeader';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Tabs } from '../../ui/fields/Tabs';
import { Stack } from '../../ui/layout/Layout';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { Touchable } from '../../ui/Touchable';
import { MatchCard } from './MatchCard';
import { MatchFilters, useMatchFilter } from './MatchFilters';
import { useCurrentMatches } from './useCurrentMatches';

const VIEWS = ['open', 'current', 'past'] as const;
const PAGE_SIZE = 20;
const DEFAULT_PARAMS = {
  view: undefined,
  date: undefined,
  level: undefined,
  type: undefined,
  seats: undefined,
};

function useAwaitedScoreCount(): number {
  const userId = useUserId();
  const actions = useCurrentMatches()?.map((match) => getResultAction(match, userId)) ?? [];
  return actions.filter((action) => action === 'report' || action === 'answer').length;
}

/** The matches to which the player is invited, or in which they wait for a seat. */
function ProspectiveMatches({ matches }: { matches: readonly Match[] }) {
  return (
    <Stack>
      {matches.map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
    </Stack>
  );
}

export function MatchesScreen(params: ScreenProps<'Matches'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<ScreenProps<'Matches'>>();
  const cityId = useCity()?.id;
  const sport = useSport();
  const filter = useMatchFilter(params);
  const view = parseEnum(VIEWS, params.view) ?? 'open';
  const isOpenView = view === 'open';
  const openQuery = useApiList(
    'GET /matches',
    isOpenView ? { query: { cityId, sport, limit: PAGE_SIZE, ...filter } } : null,
  );
  const ownQuery = useApiList('GET /me/matches', isOpenView ? null : { query: { period: view } });
  const prospectiveMatches = useApiList(
    'GET /me/matches',
    view === 'current' ? { query: { period: 'prospective' } } : null,
  ).data?.items;
  const awaitedScoreCount = useAwaitedScoreCount();
  const isFiltered = !isOpenView || Object.values(filter).some(Boolean);

  function renderListHeader() {
    if (prospectiveMatches?.length) return <ProspectiveMatches matches={prospectiveMatches} />;
    if (!isOpenView || awaitedScoreCount === 0) return undefined;
    return (
      <Touchable onPress={() => updateParams({ view: 'current' })}>
        <Notice
          tone="warning"
          icon={ClipboardPen}
          title={t('matches.awaitedScores', { count: awaitedScoreCount })}
        />
      </Touchable>
    );
  }
  return (
    <Screen
      title={t('matches.title')}
      header={
        <CityHeader title={t('matches.title')}>
          <Tabs
            label={t('matches.title')}
            options={VIEWS.map((value) => ({ value, label: t(`matches.views.${value}`) }))}
            value={view}
            onChange={(value) => updateParams({ view: value })}
            actions={isOpenView && <MatchFilters params={params} onChange={updateParams} />}
          />
        </CityHeader>
      }
      isScrollable={false}
    >
      <PagedList
        query={isOpenView ? openQuery : ownQuery}
        header={renderListHeader()}
        floatingAction={{
          icon: Plus,
          label: t('matches.create'),
          onPress: () => navigation.navigate('CreateMatch'),
        }}
        renderItem={(match) => <MatchCard match={match} />}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t(`matches.empty.${view}`)}
            message={t('matches.emptyHint')}
          >
            {isFiltered && (
              <Button
                label={t('matches.showAllOpen')}
                onPress={() => updateParams(DEFAULT_PARAMS)}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
