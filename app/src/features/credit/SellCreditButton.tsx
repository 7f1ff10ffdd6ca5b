import Coins from 'lucide-react-native/icons/coins';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { SellCreditSheet } from './SellCreditSheet';

export function SellCreditButton(
  props: Omit<ComponentProps<typeof SellCreditSheet>, 'onSold' | 'onClose'>,
) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button icon={Coins} label={t('credit.sell')} onPress={() => setIsOpen(true)} />
      {isOpen && <SellCreditSheet {...props} onSold={closeSheet} onClose={closeSheet} />}
    </>
  );
}
