import { parseEnum } from '@padel/core/enums.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useParamsUpdater } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState } from '../../ui/StateViews';
import { FindCoachButton } from '../coaches/FindCoachButton';
import { MyBookingRow } from './MyBookingRow';
import type { BookingParams } from './screens';
import { useMyBookings } from './useMyBookings';

type Params = NonNullable<BookingParams['MyBookings']>;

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
          <SegmentedControl
            label={t('bookings.mine')}
            options={PERIODS.map((value) => ({ value, label: t(`bookings.periods.${value}`) }))}
            value={period}
            onChange={(value) => updateParams({ period: value })}
          />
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
