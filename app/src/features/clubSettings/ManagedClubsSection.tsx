import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { QueryView } from '../../ui/feedback/QueryView';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { ClubBadges } from './ClubBadges';
import { InvitationCard } from './team/InvitationCard';
import { getInitialSection } from './useClubSettings';

export function ManagedClubsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useApiQuery('GET /me/clubs', {});
  const hasClubs = Boolean(query.data?.clubs.length);
  return (
    <Section title={t(hasClubs ? 'clubSettings.myClubs' : 'clubSettings.forClubs')}>
      <QueryView query={query} cardCount={1}>
        {({ clubs, invitations }) => (
          <>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.clubId} invitation={invitation} />
            ))}
            <ListCard>
              {clubs.map((club) => (
                <ListRow
                  key={club.id}
                  icon={Store}
                  label={club.name}
                  isStrong
                  badge={<ClubBadges club={club} />}
                  onPress={() =>
                    navigation.navigate('ClubConsole', {
                      clubId: club.id,
                      section: getInitialSection(club),
                    })
                  }
                />
              ))}
              <ListRow
                icon={Plus}
                label={t('clubSettings.application.title')}
                description={hasClubs ? undefined : t('clubSettings.application.summary')}
                onPress={() => navigation.navigate('ClubApplication')}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </Section>
  );
}
