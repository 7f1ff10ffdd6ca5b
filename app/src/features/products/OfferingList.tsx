import Plus from 'lucide-react-native/icons/plus';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';

type OfferingListProps<Item> = {
  title: string;
  addLabel: string;
  items: readonly Item[];
  limit: number;
  emptyState: ComponentProps<typeof EmptyState>;
  describeItem: (item: Item) => { label: string; description: string };
  /** `item` is undefined for a new one. */
  renderSheet: (item: Item | undefined, onClose: () => void) => ReactNode;
};

export function OfferingList<Item extends { id: string }>({
  title,
  addLabel,
  items,
  limit,
  emptyState,
  describeItem,
  renderSheet,
}: OfferingListProps<Item>) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState<string>();
  const editedItem = items.find(({ id }) => id === editedId);
  return (
    <Section title={title}>
      <ListCard>
        {items.length === 0 && <EmptyState {...emptyState} />}
        {items.map((item) => (
          <ListRow
            key={item.id}
            {...describeItem(item)}
            isStrong
            onPress={() => setEditedId(item.id)}
          />
        ))}
      </ListCard>
      {items.length < limit ? (
        <Button variant="subtle" icon={Plus} label={addLabel} onPress={() => setIsAdding(true)} />
      ) : (
        <Notice message={t('errors.offering_limit_reached', { limit })} />
      )}
      {isAdding && renderSheet(undefined, () => setIsAdding(false))}
      {editedItem && renderSheet(editedItem, () => setEditedId(undefined))}
    </Section>
  );
}
