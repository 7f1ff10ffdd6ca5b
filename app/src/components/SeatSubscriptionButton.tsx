import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { PrimaryAction } from '../ui/PrimaryAction';

type SeatSubscriptionButtonProps = {
  isSubscribed: boolean;
  isPending: boolean;
  /** Why the player could not take a seat. Ending a subscription stays possible. */
  disabledReason: string | undefined;
  onPress: () => unknown;
};

export function SeatSubscriptionButton({
  isSubscribed,
  disabledReason,
  ...action
}: SeatSubscriptionButtonProps) {
  const { t } = useTranslation();
  return isSubscribed ? (
    <PrimaryAction {...action} variant="secondary" label={t('invitations.unsubscribe')} />
  ) : (
    <PrimaryAction
      {...action}
      icon={BellRing}
      label={t('invitations.subscribe')}
      disabledReason={disabledReason}
    />
  );
}
