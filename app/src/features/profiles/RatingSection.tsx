import type { Me } from '@padel/core/contract/profiles.ts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { useSportChoice } from '../../components/choices';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { Card, Section, Stack } from '../../ui/layout/Layout';
import { ListRow } from '../../ui/layout/List';
import { RatingLinks } from '../players/RatingLinks';
import { RatingOverview } from '../players/RatingOverview';
import { RecentMatchesSection } from '../players/RecentMatchesSection';
import { RatingCard } from '../ratings/RatingCard';

/** The parts of the own profile that depend on the sport. `children` follows the rating card. */
export function RatingSection({ me, children }: { me: Me; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sportChoice = useSportChoice();
  const [sport, setSport] = useState(me.mainSport);
  const rating = me.ratings.find((candidate) => candidate.sport === sport);
  const query = useApiQuery(
    'GET /players/:userId',
    rating ? { params: { userId: me.id }, query: { sport } } : null,
  );
  const openQuestionnaire = () => navigation.navigate('Questionnaire', { sport });
  const findMatchRow = (
    <ListRow
      icon={Search}
      label={t('players.findMatch')}
      description={t('players.noMatches')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Matches' })}
    />
  );
  return (
    <>
      <Stack gap={8}>
        <SegmentedControl {...sportChoice} value={sport} onChange={setSport} />
        {rating &&
          (query.data ? (
            <RatingOverview profile={query.data} rating={rating} />
          ) : (
            <RatingCard rating={rating} />
          ))}
        {!rating && (
          <Card padding={0}>
            <EmptyState icon={ClipboardList} title={t('profile.noRating')}>
              <Button label={t('questionnaire.start')} onPress={openQuestionnaire} />
            </EmptyState>
          </Card>
        )}
      </Stack>
      {children}
      {rating && (
        <QueryView query={query} cardCount={1}>
          {(profile) => (
            <>
              <Section title={t('matches.yourRating')}>
                <RatingLinks profile={profile}>
                  {rating.ratedMatchCount === 0 && !rating.isVerified && (
                    <ListRow
                      icon={ClipboardList}
                      label={t('questionnaire.retake')}
                      onPress={openQuestionnaire}
                    />
                  )}
                </RatingLinks>
              </Section>
              <RecentMatchesSection matches={profile.recentMatches} emptyRow={findMatchRow} />
            </>
          )}
        </QueryView>
      )}
    </>
  );
}
