import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiQuery } from '../../api/useApiQuery';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { AgendaLink } from '../agenda/AgendaLink';
import { ManagedClubsSection } from '../clubSettings/ManagedClubsSection';
import { CoachingSection } from '../coaches/CoachingSection';
import { OwnCreditSection } from '../credit/OwnCreditSection';
import { TournamentResultsSection } from '../tournaments/TournamentResultsSection';
import { ProfileHeader } from './ProfileHeader';
import { RatingSection } from './RatingSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useMe();
  const isCoach = Boolean(useApiQuery('GET /me/coach', {}).data?.coach);
  const isInvited = Boolean(useApiQuery('GET /me/clubs', {}).data?.invitations.length);
  const me = query.data;
  if (!me) return <PlaceholderScreen title={t('profile.title')} query={query} />;

  const hasClubs = isInvited || me.managedClubs.length > 0;
  return (
    <Screen title={t('profile.title')} header={<ProfileHeader me={me} />}>
      {/* A console that is used daily comes first, and the invitation to apply for one last. */}
      {me.isAdmin && (
        <ListCard>
          <ListRow
            icon={Shield}
            label={t('common.administration')}
            onPress={() => navigation.navigate('Admin')}
          />
        </ListCard>
      )}
      {isCoach && <CoachingSection />}
      {hasClubs && <ManagedClubsSection />}
      <RatingSection me={me}>
        <AgendaLink />
        <OwnCreditSection />
      </RatingSection>
      <TournamentResultsSection userId={me.id} />
      {!hasClubs && <ManagedClubsSection />}
      {!isCoach && <CoachingSection />}
    </Screen>
  );
}
