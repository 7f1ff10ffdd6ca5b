import { useTranslation } from 'react-i18next';
import type { ListQuery, Page } from '../../api/useApiList';
import { Button, type ButtonProps } from '../Button';

type ShowMoreButtonProps = { query: ListQuery<Page<unknown>> } & Pick<ButtonProps, 'variant'>;

/** Renders nothing once `query` has loaded its last page. */
export function ShowMoreButton({ query, variant = 'plain' }: ShowMoreButtonProps) {
  const { t } = useTranslation();
  if (!query.data?.nextCursor) return null;
  return <Button variant={variant} label={t('common.showMore')} onPress={query.loadMore} />;
}
