import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { Button } from '../../ui/Button';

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
  const deletion = useApiMutation(routeKey, { onSuccess: onDeleted });
  const params = { clubId, productId: id, creditPackageId: id };
  return (
    <Button
      variant="secondaryDestructive"
      label={t('products.delete')}
      isPending={deletion.isPending}
      onPress={() =>
        deletion.sendRequest(
          { params },
          {
            title: t('products.deleteTitle'),
            message: t('products.soldHint'),
            confirmLabel: t('products.delete'),
            isDestructive: true,
          },
        )
      }
    />
  );
}
