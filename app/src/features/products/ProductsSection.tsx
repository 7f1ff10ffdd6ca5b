import { LIMITS } from '@padel/core/limits.ts';
import Coins from 'lucide-react-native/icons/coins';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { useOfferings } from '../../api/useOfferings';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { QueryView } from '../../ui/feedback/QueryView';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { useFormat } from '../../ui/useFormat';
import { describeCreditPackage } from '../credit/creditPackageText';
import { EditCreditPackageSheet, NewCreditPackageSheet } from './CreditPackageSheets';
import { OfferingList } from './OfferingList';
import { EditProductSheet, NewProductSheet } from './ProductSheets';

export function ProductsSection({ clubId }: ScreenProps<'ClubConsole'>) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const query = useOfferings(clubId);
  return (
    <ConsoleScreen title={t('products.title')}>
      <QueryView query={query} cardCount={2}>
        {({ products, creditPackages }) => (
          <>
            <OfferingList
              title={t('products.listTitle')}
              addLabel={t('products.add')}
              items={products}
              limit={LIMITS.productsPerClub}
              emptyState={{
                icon: ShoppingBag,
                title: t('products.empty'),
                message: t('products.hint'),
              }}
              describeItem={({ name, priceTetri }) => ({
                label: name,
                description: formatPrice(priceTetri),
              })}
              renderSheet={(product, onClose) =>
                product ? (
                  <EditProductSheet clubId={clubId} product={product} onClose={onClose} />
                ) : (
                  <NewProductSheet clubId={clubId} onClose={onClose} />
                )
              }
            />
            <OfferingList
              title={t('products.packages.title')}
              addLabel={t('products.packages.add')}
              items={creditPackages}
              limit={LIMITS.creditPackagesPerClub}
              emptyState={{
                icon: Coins,
                title: t('products.packages.empty'),
                message: t('products.packages.hint'),
              }}
              describeItem={(creditPackage) => describeCreditPackage(t, creditPackage)}
              renderSheet={(creditPackage, onClose) =>
                creditPackage ? (
                  <EditCreditPackageSheet
                    clubId={clubId}
                    creditPackage={creditPackage}
                    onClose={onClose}
                  />
                ) : (
                  <NewCreditPackageSheet clubId={clubId} onClose={onClose} />
                )
              }
            />
          </>
        )}
      </QueryView>
    </ConsoleScreen>
  );
}
