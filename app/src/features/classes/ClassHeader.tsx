import type { ClassDetails, ClassSummary } from '@padel/core/contract/classes.ts';
import { formatLevelRange } from '@padel/core/i18n/eventTexts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ClassArtwork } from '../../components/ClassCard';
import { SlotSummary } from '../../components/SlotSummary';
import { formatClassTitle, formatVacancies } from '../../components/texts/classText';
import { CapacityBar } from '../../ui/CapacityBar';
import { Notice } from '../../ui/feedback/Notice';
import { Stack } from '../../ui/layout/Layout';
import { Heading, Text } from '../../ui/Text';
import { PaletteContext } from '../../ui/theme';
import { STATUS_TONES } from '../orders/orderStatus';

function ClosedNotice({
  groupClass: { status, cancellationReason: reason },
}: {
  groupClass: ClassSummary;
}) {
  const { t } = useTranslation();
  if (status === 'confirmed') return null;
  const isExternalReason =
    reason === 'club' || reason === 'coach_unavailable' || reason === 'below_minimum';
  const message = t(
    isExternalReason
      ? `lessons.cancellationReasons.${reason}`
      : 'classes.cancellationReasons.coach',
  );
  return (
    <Notice
      tone={STATUS_TONES[status]}
      title={t(`bookings.statuses.${status}`)}
      message={reason ? message : undefined}
    />
  );
}

type ClassHeaderProps = { groupClass: ClassSummary & Partial<Pick<ClassDetails, 'court'>> };

/** The title, time and place of a class. It is violet until the class is over or cancelled. */
export function ClassHeader({ groupClass }: ClassHeaderProps) {
  const { t } = useTranslation();
  const { club, court, startsAt, endsAt, studentCount, maxStudents } = groupClass;
  const isConfirmed = groupClass.status === 'confirmed';
  const capacity = (
    <Stack gap={4} style={styles.capacity}>
      <Text variant="bodyStrong" color={groupClass.ownEnrollmentId ? 'accent' : 'text'}>
        {formatVacancies(t, groupClass)}
      </Text>
      <CapacityBar value={studentCount} max={maxStudents} color="text" isSegmented />
    </Stack>
  );
  return (
    <>
      <ClosedNotice groupClass={groupClass} />
      <PaletteContext value={isConfirmed ? 'lesson' : 'default'}>
        <SlotSummary
          startsAt={startsAt}
          endsAt={endsAt}
          venue={joinDetails(club.name, court?.name)}
          footer={isConfirmed && capacity}
        >
          {isConfirmed && <ClassArtwork />}
          <Text variant="captionStrong" color="textMuted">
            {joinDetails(t(`sports.${groupClass.sport}`), formatLevelRange(t, groupClass))}
          </Text>
          <Heading variant="title">{formatClassTitle(t, groupClass)}</Heading>
        </SlotSummary>
      </PaletteContext>
    </>
  );
}

const styles = StyleSheet.create({ capacity: { paddingTop: 8 } });
