import type { ClubSummary } from '@padel/core/contract/clubs.ts';
import type { LessonSlot } from '@padel/core/contract/coachViews.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../state/connection';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { useFormat } from '../../ui/useFormat';

type ClubSlotsCardProps = {
  club: ClubSummary;
  slots: readonly LessonSlot[];
  onSelect: (slot: LessonSlot) => void;
};

export function ClubSlotsCard({ club, slots, onSelect }: ClubSlotsCardProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isOnline = useIsOnline();
  if (slots.length === 0) return null;
  return (
    <Card role="group" aria-label={club.name} padding={12}>
      <Stack gap={0}>
        <Text variant="bodyStrong">{club.name}</Text>
        <Text variant="caption" color="textMuted">
          {t(club.kind === 'managed' ? 'coaches.totalsHint' : 'coaches.externalClubHint')}
        </Text>
      </Stack>
      <Row gap={0} isWrapping style={styles.grid}>
        {slots.map((slot) => (
          <Row key={slot.startsAt} padding={4} style={styles.cell}>
            <Tile
              title={formatTime(slot.startsAt)}
              timestamp={slot.startsAt}
              caption={formatPrice(slot.priceTetri)}
              isDisabled={!isOnline}
              onPress={() => onSelect(slot)}
            />
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grid: { margin: -4 }, cell: { width: '25%' } });
