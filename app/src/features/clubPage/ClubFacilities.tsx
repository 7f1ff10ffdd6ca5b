import type { Amenity } from '@padel/core/domain/clubPage.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { Icon } from '../../ui/Icon';
import { Card, Row, Section } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { AMENITY_ICONS } from './amenityIcons';

export function ClubFacilities({ clubId, amenities }: { clubId: string; amenities: Amenity[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const products =
    useApiQuery('GET /clubs/:clubId/listed-products', { params: { clubId } }).data?.products ?? [];
  return (
    <>
      {amenities.length > 0 && (
        <Section title={t('clubPage.amenities')}>
          <Card>
            <Row gap={12} columnGap={24} isWrapping>
              {amenities.map((amenity) => (
                <Row key={amenity} style={{ maxWidth: '100%' }}>
                  <Icon icon={AMENITY_ICONS[amenity]} color="primary" />
                  <Text>{t(`clubPage.amenityNames.${amenity}`)}</Text>
                </Row>
              ))}
            </Row>
          </Card>
        </Section>
      )}
      {products.length > 0 && (
        <Section title={t('products.listTitle')}>
          <Card gap={8}>
            {products.map(({ name, priceTetri }) => (
              <DetailRow key={name} label={name} value={formatPrice(priceTetri)} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
