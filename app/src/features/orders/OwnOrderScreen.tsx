import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Screen } from '../../ui/layout/Screen';

type OwnOrderScreenProps = { title: string; status: string; onOpen: () => void };

/** Replaces a confirmation screen whose time the user has already booked, as after a lost response. */
export function OwnOrderScreen({ title, status, onOpen }: OwnOrderScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon={CircleCheck} title={status} message={t('ownOrder.message')}>
        <Button variant="primary" label={t('ownOrder.open')} onPress={onOpen} />
      </EmptyState>
    </Screen>
  );
}
