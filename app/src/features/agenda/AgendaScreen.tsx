import type { Agenda } from '@padel/core/contract/agenda.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../api/account';
import { type ListQuery, useApiList } from '../../api/useApiList';
import { useAgenda } from '../../components/agenda/useAgenda';
import { FindCoachButton } from '../../components/FindCoachButton';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { useShiftGuard } from '../../ui/layout/useShiftGuard';
import { Heading } from '../../ui/Text';
import { AgendaRow, toAgendaRows } from './AgendaRow';
import { PendingActionList } from './PendingActionList';

type Params = ScreenProps<'Agenda'>;
type ItemListProps = { query: ListQuery<Agenda>; emptyTitle: string; header?: ReactElement };

const HISTORY_PAGE_SIZE = 20;

function ItemList({ query, emptyTitle, header }: ItemListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const data = query.data && { ...query.data, items: toAgendaRows(query.data.items, today) };
  return (
    <PagedList
      query={{ ...query, data }}
      header={header}
      renderItem={(row) => <AgendaRow {...row} />}
      emptyState={
        <EmptyState icon={CalendarDays} title={emptyTitle}>
          <Button
            label={t('bookings.findCourt')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Courts' })}
          />
          <FindCoachButton />
        </EmptyState>
      }
    />
  );
}

function UpcomingView({ onOpenHistory }: { onOpenHistory: () => void }) {
  const { t } = useTranslation();
  const query = useAgenda();
  // Another player's write can move a different one-tap answer, or a corrected score, to a button's position.
  const guardStyle = useShiftGuard(query.data?.pendingActions);
  return (
    <Screen
      title={t('agenda.title')}
      isScrollable={false}
      actions={
        <Button variant="plain" label={t('bookings.periods.past')} onPress={onOpenHistory} />
      }
    >
      <View style={guardStyle}>
        <ItemList
          query={query}
          emptyTitle={t('bookings.empty.upcoming')}
          header={
            query.data && (
              <>
                {query.data.pendingActions && (
                  <PendingActionList actions={query.data.pendingActions} />
                )}
                {query.data.items.length > 0 && <Heading>{t('agenda.upcoming')}</Heading>}
              </>
            )
          }
        />
      </View>
    </Screen>
  );
}

function HistoryView({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const query = useApiList('GET /me/agenda', {
    query: { period: 'past', limit: HISTORY_PAGE_SIZE },
  });
  return (
    <Screen title={t('bookings.periods.past')} isScrollable={false} onBack={onBack}>
      <ItemList query={query} emptyTitle={t('bookings.empty.past')} />
    </Screen>
  );
}

export function AgendaScreen({ period }: Params) {
  const updateParams = useParamsUpdater<Params>();
  return period === 'past' ? (
    <HistoryView onBack={() => updateParams({ period: undefined })} />
  ) : (
    <UpcomingView onOpenHistory={() => updateParams({ period: 'past' })} />
  );
}
