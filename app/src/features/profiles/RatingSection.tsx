import type { Me } from '@padel/core/contract/profiles.ts';
import { canRetakeQuestionnaire } from '@padel/core/domain/ratingQuestionnaire.ts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { useCommitments } from '../../components/useCommitments';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { Section, Stack } from '../../ui/layout/Layout';
import { ListRow } from '../../ui/layout/List';
import { BestPartnersSection } from '../players/BestPartnersSection';
import { RatingLinks } from '../players/RatingLinks';
import { RatingOverview } from '../players/RatingOverview';
import { RecentMatchesSection } from '../players/RecentMatchesSection';

/** The parts of the own profile that depend on the sport. `children` follows the rating card. */
export function RatingSection({ me, children }: { me: Me; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sport, setSport] = useState(me.mainSport);
  const rating = me.ratings.find((candidate) => candidate.sport === sport);
  const query = useApiQuery('GET /players/:userId', {
    params: { userId: me.id },
    query: { sport },
  });
  const commitments = useCommitments();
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
        <RatingOverview
          sport={sport}
          onSportChange={setSport}
          rating={rating}
          profile={query.data}
        />
        {!rating && (
          <Button
            variant="subtle"
            icon={ClipboardList}
            label={t('questionnaire.start')}
            onPress={openQuestionnaire}
          />
        )}
      </Stack>
      {children}
      <QueryView query={query} cardCount={1}>
        {(profile) => (
          <>
            <BestPartnersSection profile={profile} />
            <RecentMatchesSection matches={profile.recentMatches} emptyRow={findMatchRow} />
            {rating && (
              <Section title={t('matches.yourRating')}>
                <RatingLinks profile={profile}>
                  {commitments && canRetakeQuestionnaire(rating, commitments.competitiveSports) && (
                    <ListRow
                      icon={ClipboardList}
                      label={t('questionnaire.retake')}
                      onPress={openQuestionnaire}
                    />
                  )}
                </RatingLinks>
              </Section>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
