import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { useApiQuery } from '../../api/useApiQuery';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';

export type SectionProps = ScreenProps<'ClubConsole'>;
export type SettingsSheetProps = { club: ClubSettings; onClose: () => void };

export function useClubSettings(clubId: string) {
  return useApiQuery('GET /clubs/:clubId/settings', { params: { clubId } });
}

/** Returns a function that switches the surrounding club console to another section. */
export function useSectionOpener(): (section: string) => void {
  const updateParams = useParamsUpdater<SectionProps>();
  return (section) => updateParams({ section });
}

export function getInitialSection({ kind, status }: Pick<ClubSettings, 'kind' | 'status'>): string {
  return status === 'pending' || kind === 'external' ? 'setup' : 'calendar';
}
