import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../components/MutationButton';

type DeleteOfferingButtonProps = {
  routeKey:
    | 'DELETE /clubs/:clubId/products/:productId'
    | 'DELETE /clubs/:clubId/credit-packages/:creditPackageId';
  clubId: string;
  id: string;
  onDeleted: () => void;
};

export function DeleteOfferingButton({
  routeKey,
  clubId,
  id,
  onDeleted,
}: DeleteOfferingButtonProps) {
  const { t } = useTranslation();
  const params = { clubId, productId: id, creditPackageId: id };
  return (
    <MutationButton
      variant="secondaryDestructive"
      label={t('products.delete')}
      routeKey={routeKey}
      input={{ params }}
      confirmation={{
        title: t('products.deleteTitle'),
        message: t('products.soldHint'),
        isDestructive: true,
      }}
      onSuccess={onDeleted}
    />
  );
}
