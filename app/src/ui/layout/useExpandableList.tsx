import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

const INITIAL_ITEM_COUNT = 40;
const ADDED_ITEM_COUNT = 100;

/** Returns the first of `items`, which have all loaded, and a button that adds more while any remain. */
export function useExpandableList<Item>(items: readonly Item[], initialCount = INITIAL_ITEM_COUNT) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);
  return {
    shownItems: items.slice(0, shownCount),
    showMoreButton: items.length > shownCount && (
      <Button
        variant="plain"
        label={t('common.showMore')}
        onPress={() => setShownCount(shownCount + ADDED_ITEM_COUNT)}
      />
    ),
  };
}
