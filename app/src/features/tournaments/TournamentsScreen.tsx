import { parseEnum } from '@padel/core/enums.ts';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useSport } from '../../api/account';
import { useApiList } from '../../api/useApiList';
import { useAppNavigation, useParamsUpdater } from '../../navigation/useAppNavigation';
import { usePreferences } from '../../state/preferences';
import { PagedList } from '../../ui/PagedList';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState } from '../../ui/StateViews';
import { TabHeader } from '../courts/TabHeader';
import { RejectedScores } from './RejectedScores';
import type { TournamentTabParams } from './screens';
import { TournamentCard } from './TournamentCard';

type Params = NonNullable<TournamentTabParams['Tournaments']>;

const PERIODS = ['week', 'later', 'mine'] as const;

export function TournamentsScreen(params: Params) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<Params>();
  const { cityId } = usePreferences();
  const sport = useSport();
  const period = parseEnum(PERIODS, params.period) ?? 'week';
  const query = useApiList('GET /tournaments', { query: { period, cityId, sport } });
  return (
    <Screen
      title={t('tournaments.title')}
      header={<TabHeader title={t('tournaments.title')} />}
      isScrollable={false}
      footer={
        <PrimaryAction
          icon={Plus}
          label={t('tournaments.create')}
          onPress={() => navigation.navigate('CreateTournament')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <RejectedScores />
            <SegmentedControl
              label={t('tournaments.title')}
              options={PERIODS.map((value) => ({
                value,
                label: t(`tournaments.periods.${value}`),
              }))}
              value={period}
              onChange={(value) => updateParams({ period: value })}
            />
          </>
        }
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
