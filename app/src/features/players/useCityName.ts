import { useConfig } from '../../api/account';
import { useLanguage } from '../../state/language';

export function useCityName(cityId: string | null | undefined): string | undefined {
  const language = useLanguage();
  return useConfig().data?.cities.find(({ id }) => id === cityId)?.names[language];
}
