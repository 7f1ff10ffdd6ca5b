import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferings } from '../../../api/useOfferings';
import { Button, IconButton } from '../../../ui/Button';
import { SellSheet } from './SellSheet';

/** Renders nothing at a club that sells neither products nor credit. */
export function SellButton({ clubId, isIconOnly }: { clubId: string; isIconOnly: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const offerings = useOfferings(clubId).data;
  if (!offerings || offerings.products.length + offerings.creditPackages.length === 0) return null;

  const button = { icon: ShoppingBag, label: t('sales.sell'), onPress: () => setIsOpen(true) };
  return (
    <>
      {isIconOnly ? <IconButton {...button} isOutlined /> : <Button {...button} />}
      {isOpen && (
        <SellSheet clubId={clubId} offerings={offerings} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
