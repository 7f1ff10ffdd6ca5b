import type { RankingEntry } from '@padel/core/contract/players.ts';
import { RANKING_MIN_MATCH_COUNT, RANKING_PERIOD_DAYS } from '@padel/core/domain/ranking.ts';
import { parseEnum, type Sport, SPORTS } from '@padel/core/enums.ts';
import { formatRating, joinDetails } from '@padel/core/i18n/format.ts';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { Card } from '../../ui/layout/Layout';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { useCityName } from './useCityName';

type Params = ScreenProps<'CityRanking'>;

const ORIGINS = ['top', 'caller'] as const;

function RankingRow({ entry, sport }: { entry: RankingEntry; sport: Sport }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const isOwnEntry = useUserId() === entry.id;
  return (
    <Touchable onPress={() => navigation.navigate('Player', { userId: entry.id, sport })}>
      <Card gap={8} padding={8} style={[styles.row, isOwnEntry && styles.ownRow]}>
        <Text variant="heading" isCentered style={styles.rank}>
          {entry.rank}
        </Text>
        <Avatar user={entry} size={36} />
        <Text variant={isOwnEntry ? 'bodyStrong' : 'body'} numberOfLines={1} isFlexible>
          {formatName(entry)}
        </Text>
        <Badge tone="accent" label={formatRating(entry.ratingMilli)} />
      </Card>
    </Touchable>
  );
}

export function CityRankingScreen({ cityId, ...params }: Params) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<Params>();
  const cityName = useCityName(cityId);
  const sport = parseEnum(SPORTS, params.sport) ?? 'padel';
  const origin = parseEnum(ORIGINS, params.origin) ?? 'top';
  const query = useApiList('GET /cities/:cityId/ranking', {
    params: { cityId },
    query: { sport, origin },
  });
  const ownEntry = query.data?.ownEntry;
  return (
    <Screen
      title={t('players.ranking')}
      isScrollable={false}
      footer={ownEntry && <RankingRow entry={ownEntry} sport={sport} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <Text variant="title">{joinDetails(cityName, t(`sports.${sport}`))}</Text>
            <Text variant="caption" color="textMuted">
              {t('players.rankingRule', {
                minMatchCount: RANKING_MIN_MATCH_COUNT,
                days: RANKING_PERIOD_DAYS,
              })}
            </Text>
            {(Boolean(ownEntry) || origin === 'caller') && (
              <SegmentedControl
                label={t('players.ranking')}
                options={ORIGINS.map((value) => ({ value, label: t(`players.origins.${value}`) }))}
                value={origin}
                onChange={(value) => updateParams({ origin: value })}
              />
            )}
          </>
        }
        renderItem={(entry) => <RankingRow entry={entry} sport={sport} />}
        emptyState={
          <EmptyState icon={ListOrdered} title={t('players.noRanking')}>
            <Button
              label={t('players.findMatch')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Matches' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  ownRow: { borderColor: colors.primary },
  rank: { minWidth: 32, flexShrink: 0 },
}));
