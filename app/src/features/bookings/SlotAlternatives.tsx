import type { Quote } from '@padel/core/contract/availability.ts';
import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import { formatSearchRefusal } from '@padel/core/i18n/slotRefusals.ts';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';

type SlotAlternativesProps = {
  date: string;
  option: Quote['options'][number];
  onSelect: (slot: { courtId: string; startsAt: string }) => void;
};

export function SlotAlternatives({
  date,
  option: { alternatives, durationMinutes, slotRefusal },
  onSelect,
}: SlotAlternativesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNight, formatPrice } = useFormat();
  return (
    <Section
      title={
        slotRefusal && alternatives.length === 0
          ? formatSearchRefusal(t, slotRefusal)
          : t('bookings.alternatives')
      }
    >
      <ListCard>
        {alternatives.map(({ courtId, courtName, startsAt, priceTetri }) => (
          <ListRow
            key={courtId + startsAt}
            label={joinDetails(formatTime(startsAt), courtName, formatPrice(priceTetri))}
            description={formatNight(startsAt)}
            isStrong
            onPress={() => onSelect({ courtId, startsAt })}
          />
        ))}
        <ListRow
          label={t('bookings.searchOtherClubs')}
          color="primary"
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'Courts',
              params: { date, duration: String(durationMinutes) },
              merge: true,
            })
          }
        />
      </ListCard>
    </Section>
  );
}
