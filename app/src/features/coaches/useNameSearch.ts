import { LIMITS } from '@padel/core/limits.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../ui/useDebouncedValue';

/** Returns the props of a search `TextField`, and its debounced text as `name`. */
export function useNameSearch() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return {
    name: useDebouncedValue(text.trim()) || undefined,
    searchField: {
      label: t('coaches.searchByName'),
      value: text,
      onChange: setText,
      maxLength: LIMITS.nameLength,
      autoCorrect: false,
    },
  };
}
