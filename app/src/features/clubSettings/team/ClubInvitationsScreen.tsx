import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { QueryView } from '../../../ui/feedback/QueryView';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { Screen } from '../../../ui/layout/Screen';
import { InvitationCard } from './InvitationCard';

export function ClubInvitationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useApiQuery('GET /me/clubs', {});
  const emptyState = (
    <EmptyState
      icon={Mail}
      title={t('clubSettings.invitations.empty')}
      message={t('clubSettings.invitations.emptyHint')}
    >
      <Button
        label={t('profile.title')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Profile' })}
      />
    </EmptyState>
  );
  return (
    <Screen title={t('clubSettings.invitations.title')}>
      <QueryView query={query} cardCount={1}>
        {({ invitations }) =>
          invitations.length === 0
            ? emptyState
            : invitations.map((invitation) => (
                <InvitationCard key={invitation.clubId} invitation={invitation} />
              ))
        }
      </QueryView>
    </Screen>
  );
}
