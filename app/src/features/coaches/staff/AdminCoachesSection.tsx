import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { TextField } from '../../../ui/fields/TextField';
import { useSearchField } from '../../../ui/fields/useSearchField';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { Section } from '../../../ui/layout/Layout';
import { PagedList } from '../../../ui/layout/PagedList';
import { ClubCoachCard } from './ClubCoachCard';
import { type Denial, DenialSheet } from './DenialSheet';
import { ReviewedCoachCard } from './ReviewedCoachCard';

export function AdminCoachesSection() {
  const { t } = useTranslation();
  const { searchText: name, searchField } = useSearchField(t('coaches.searchByName'));
  const [denial, setDenial] = useState<Denial>();
  const query = useApiList('POST /admin/coach-searches', { body: { text: name } });
  const requests = useApiList('GET /admin/coach-requests', {}).data?.items ?? [];
  return (
    <ConsoleScreen title={t('coaches.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            {requests.length > 0 && (
              <Section title={t('coachAdmin.externalRequests')}>
                {requests.map((request) => (
                  <ClubCoachCard key={request.coach.id + request.clubId} membership={request} />
                ))}
              </Section>
            )}
            <TextField {...searchField} />
          </>
        }
        renderItem={(coach) => <ReviewedCoachCard coach={coach} onDeny={setDenial} />}
        emptyState={<EmptyState icon={GraduationCap} title={t('coachAdmin.noCoaches')} />}
      />
      {denial && <DenialSheet {...denial} onClose={() => setDenial(undefined)} />}
    </ConsoleScreen>
  );
}
