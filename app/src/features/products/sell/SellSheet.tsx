import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import type { Offerings } from '@padel/core/contract/products.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { Tabs } from '../../../ui/fields/Tabs';
import { Sheet } from '../../../ui/overlays/Sheet';
import { SellCreditSheet } from '../../credit/SellCreditSheet';
import { CustomerPicker } from './CustomerPicker';
import { ProductSaleFields, ProductSaleFooter } from './ProductSaleForm';
import { RecentSales } from './RecentSales';
import { useProductSale } from './useProductSale';

type SellSheetProps = { clubId: string; offerings: Offerings; onClose: () => void };

export function SellSheet({ clubId, offerings, onClose }: SellSheetProps) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const tabs = (
    [
      { value: 'products', label: t('products.title') },
      { value: 'creditPackages', label: t('credit.title') },
      { value: 'recent', label: t('sales.recent') },
    ] as const
  ).filter(({ value }) => value === 'recent' || offerings[value].length > 0);
  const [tab, setTab] = useState(tabs[0]?.value);
  const [creditBuyer, setCreditBuyer] = useState<CustomerSummary>();
  const sale = useProductSale(clubId, offerings.products, onClose);

  function openSale(orderId: string) {
    onClose();
    updateParams({ section: 'customers', orderId, customerId: undefined });
  }
  return (
    <Sheet
      title={t('sales.sell')}
      isDirty={sale.amountTetri > 0}
      footer={tab === 'products' && <ProductSaleFooter sale={sale} />}
      onClose={onClose}
    >
      <Tabs label={t('sales.sell')} options={tabs} value={tab} onChange={setTab} />
      {tab === 'products' && <ProductSaleFields clubId={clubId} sale={sale} />}
      {tab === 'creditPackages' && <CustomerPicker clubId={clubId} onSelect={setCreditBuyer} />}
      {tab === 'recent' && <RecentSales clubId={clubId} onSelect={openSale} />}
      {creditBuyer && (
        <SellCreditSheet
          clubId={clubId}
          customer={creditBuyer}
          creditPackages={offerings.creditPackages}
          onSold={onClose}
          onClose={() => setCreditBuyer(undefined)}
        />
      )}
    </Sheet>
  );
}
