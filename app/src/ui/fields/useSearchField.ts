import { LIMITS } from '@padel/core/limits.ts';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

/** Returns the props of a search `TextField`, and its debounced text unless that is blank. */
export function useSearchField(label: string) {
  const [text, setText] = useState('');
  return {
    searchText: useDebouncedValue(text.trim()) || undefined,
    searchField: {
      label,
      icon: Search,
      value: text,
      onChange: setText,
      maxLength: LIMITS.nameLength,
      enterKeyHint: 'search' as const,
      autoCorrect: false,
    },
  };
}
