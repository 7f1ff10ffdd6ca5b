import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import Coffee from 'lucide-react-native/icons/coffee';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Notice } from '../../ui/feedback/Notice';
import { ListCard, ListRow } from '../../ui/layout/List';
import { ClubSettingsScreen } from '../clubSettings/ClubSettingsScreen';
import { type SectionProps, useSectionOpener } from '../clubSettings/useClubSettings';
import { AmenitiesSheet, SlugSheet } from './ClubPageSheets';
import { PosterCard } from './PosterCard';
import { useClubLink } from './useClubLink';

const SHEETS = { slug: SlugSheet, amenities: AmenitiesSheet };

function ClubPageSettings({ club }: { club: ClubSettings }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSection = useSectionOpener();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheetName && SHEETS[sheetName];
  const slug = club.status === 'active' ? club.slug : null;
  const { shortAddress } = useClubLink(slug ?? '');
  const amenityNames = club.amenities.map((amenity) => t(`clubPage.amenityNames.${amenity}`));
  return (
    <>
      {slug ? (
        <PosterCard club={club} slug={slug} />
      ) : (
        <Notice message={t('errors.club_page_unlisted')} />
      )}
      <ListCard>
        {slug ? (
          <>
            <ListRow
              icon={Eye}
              label={t('clubPage.open')}
              onPress={() => navigation.navigate('ClubSlug', { slug })}
            />
            <ListRow
              icon={Link}
              label={t('clubPage.slug')}
              description={shortAddress}
              onPress={() => setSheetName('slug')}
            />
          </>
        ) : null}
        <ListRow
          icon={Coffee}
          label={t('clubPage.amenities')}
          description={amenityNames.join(', ') || t('clubSettings.profile.notSet')}
          onPress={() => setSheetName('amenities')}
        />
        {club.kind === 'managed' && (
          <ListRow
            icon={ShoppingBag}
            label={t('products.listTitle')}
            description={t('clubPage.productsHint')}
            onPress={() => openSection('products')}
          />
        )}
      </ListCard>
      {OpenSheet && <OpenSheet club={club} onClose={() => setSheetName(undefined)} />}
    </>
  );
}

export function ClubPageSection(props: SectionProps) {
  const { t } = useTranslation();
  return (
    <ClubSettingsScreen {...props} title={t('clubPage.title')}>
      {(club) => <ClubPageSettings club={club} />}
    </ClubSettingsScreen>
  );
}
