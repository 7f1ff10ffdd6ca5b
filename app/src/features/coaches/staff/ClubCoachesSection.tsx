import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../ui/feedback/QueryView';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { ClubCoachCard } from './ClubCoachCard';
import { useClubCoaches } from './useClubCoaches';

export function ClubCoachesSection({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const query = useClubCoaches(clubId);
  return (
    <ConsoleScreen title={t('coaches.title')}>
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((membership) => (
              <ClubCoachCard key={membership.coach.id} membership={membership} />
            ))
          ) : (
            <EmptyState
              icon={GraduationCap}
              title={t('coaches.emptyTitle')}
              message={t('clubCoaches.emptyMessage')}
            />
          )
        }
      </QueryView>
    </ConsoleScreen>
  );
}
