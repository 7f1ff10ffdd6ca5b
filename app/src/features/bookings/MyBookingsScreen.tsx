import { parseEnum } from '@padel/core/enums.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { FindCoachButton } from '../../components/FindCoachButton';
import { useMyBookings } from '../../components/useMyBookings';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Tabs } from '../../ui/fields/Tabs';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { LinkRequests } from './LinkRequests';
import { MyBookingRow } from './MyBookingRow';

type Params = ScreenProps<'MyBookings'>;

const PERIODS = ['upcoming', 'past'] as const;

export function MyBookingsScreen(params: Params) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<Params>();
  const period = parseEnum(PERIODS, params.period) ?? 'upcoming';
  const query = useMyBookings(period);
  return (
    <Screen title={t('bookings.mine')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <LinkRequests />
            <Tabs
              label={t('bookings.mine')}
              options={PERIODS.map((value) => ({ value, label: t(`bookings.periods.${value}`) }))}
              value={period}
              onChange={(value) => updateParams({ period: value })}
            />
          </>
        }
        renderItem={(item) => <MyBookingRow item={item} />}
        emptyState={
          <EmptyState icon={CalendarDays} title={t(`bookings.empty.${period}`)}>
            <Button
              label={t('bookings.findCourt')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Courts' })}
            />
            <FindCoachButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
