import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useMyBookings } from '../../components/useMyBookings';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { LinkRequests } from './LinkRequests';
import { MyBookingRow } from './MyBookingRow';

const PREVIEW_COUNT = 3;

export function UpcomingBookingsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useMyBookings('upcoming');
  return (
    <Section
      title={t('bookings.mine')}
      action={
        <Button
          variant="plain"
          label={t('common.showAll')}
          onPress={() => navigation.navigate('MyBookings')}
        />
      }
    >
      <LinkRequests />
      <QueryView query={query} cardCount={1}>
        {({ items }) =>
          items.length > 0 ? (
            items.slice(0, PREVIEW_COUNT).map((item) => <MyBookingRow key={item.id} item={item} />)
          ) : (
            <ListCard>
              <ListRow
                icon={Search}
                label={t('bookings.findCourt')}
                description={t('bookings.empty.upcoming')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Courts' })}
              />
            </ListCard>
          )
        }
      </QueryView>
    </Section>
  );
}
