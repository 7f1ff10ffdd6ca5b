import { useApiQuery } from '../../api/useApiQuery';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { PlaceholderScreen } from '../../ui/layout/Screen';
import { ClubScreen } from './ClubScreen';

export function ClubSlugScreen({ slug, ...params }: ScreenProps<'ClubSlug'>) {
  const query = useApiQuery('GET /club-slugs/:slug', { params: { slug } }, { isShared: true });
  if (!query.data) return <PlaceholderScreen query={query} />;
  return <ClubScreen {...params} clubId={query.data.clubId} />;
}
