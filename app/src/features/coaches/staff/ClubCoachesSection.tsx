import type { CoachBalance } from '@padel/core/contract/payouts.ts';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../ui/feedback/QueryView';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { Row, Section } from '../../../ui/layout/Layout';
import { CoachBalanceList } from '../../payouts/CoachBalanceList';
import { CoachBalancePanel } from '../../payouts/CoachBalancePanel';
import { ClubCoachCard } from './ClubCoachCard';
import { useClubCoaches } from './useClubCoaches';

export function ClubCoachesSection({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const query = useClubCoaches(clubId);
  const [selectedBalance, setSelectedBalance] = useState<CoachBalance>();
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen title={t('coaches.title')}>
        <CoachBalanceList clubId={clubId} onSelect={setSelectedBalance} />
        <QueryView query={query}>
          {({ items }) =>
            items.length > 0 ? (
              <Section title={t('clubCoaches.listTitle')}>
                {items.map((membership) => (
                  <ClubCoachCard key={membership.coach.id} membership={membership} />
                ))}
              </Section>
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
      {selectedBalance && (
        <CoachBalancePanel
          viewer="club"
          parties={selectedBalance}
          onClose={() => setSelectedBalance(undefined)}
        />
      )}
    </Row>
  );
}
