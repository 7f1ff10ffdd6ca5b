import type { ClassSummary } from '@padel/core/contract/classes.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { formatLevelRange } from '@padel/core/i18n/eventTexts.ts';
import { abbreviateName, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { Avatar } from '../ui/Avatar';
import { BallIcon } from '../ui/BallIcon';
import { CapacityBar } from '../ui/CapacityBar';
import { Card, Row, Stack } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import { PaletteContext } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useFormat } from '../ui/useFormat';
import { formatClassTitle, formatVacancies } from './texts/classText';

/** The faint ball in the corner of a violet card. */
export function ClassArtwork() {
  return (
    <View style={styles.artwork}>
      <BallIcon size={128} color="onCourt" seamColor="surface" />
    </View>
  );
}

export function ClassCard({ groupClass, width }: { groupClass: ClassSummary; width?: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime, formatDuration, formatName, formatPrice } = useFormat();
  const { id: classId, coach, club, startsAt, endsAt, studentCount, maxStudents } = groupClass;
  const durationMinutes = (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS;
  return (
    <Touchable style={{ width }} onPress={() => navigation.navigate('Class', { classId })}>
      <PaletteContext value="lesson">
        <Card gap={2} padding={12} style={styles.card}>
          <ClassArtwork />
          <Row align="flex-start">
            <Text variant="caption" isFlexible style={styles.time}>
              {joinDetails(formatDayAndTime(startsAt), formatDuration(durationMinutes))}
            </Text>
            <Text variant="heading">{formatPrice(groupClass.priceTetri)}</Text>
          </Row>
          <Text variant="title" numberOfLines={2}>
            {formatClassTitle(t, groupClass)}
          </Text>
          <Text variant="caption">{joinDetails(club.name, formatLevelRange(t, groupClass))}</Text>
          <Row style={styles.footer}>
            <Avatar user={coach} size={32} />
            <Text variant="captionStrong" isFlexible numberOfLines={2}>
              {abbreviateName(formatName(coach))}
            </Text>
            <Stack gap={4} style={styles.capacity}>
              <Text
                variant="captionStrong"
                color={groupClass.ownEnrollmentId ? 'accent' : 'text'}
                style={styles.vacancies}
              >
                {formatVacancies(t, groupClass)}
              </Text>
              <CapacityBar value={studentCount} max={maxStudents} color="text" isSegmented />
            </Stack>
          </Row>
        </Card>
      </PaletteContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 0, paddingHorizontal: 16 },
  artwork: { position: 'absolute', top: -32, right: -28, opacity: 0.14 },
  time: { paddingTop: 3 },
  footer: { marginTop: 'auto', paddingTop: 10 },
  capacity: { minWidth: 112, maxWidth: '56%' },
  vacancies: { textAlign: 'right' },
});
