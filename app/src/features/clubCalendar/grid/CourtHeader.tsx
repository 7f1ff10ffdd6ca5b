import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { getRoofKey } from '@padel/core/i18n/courts.ts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { useIsWide } from '../../../ui/theme';
import { MAX_FONT_SCALE } from './gridLayout';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

type CourtHeaderProps = CalendarDay['courts'][number] & { width: number };

export const CourtHeader = memo(function CourtHeader({ width, ...court }: CourtHeaderProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const courtType = t(getRoofKey(court));
  return (
    <Stack gap={0} padding={4} align="center" style={{ width }}>
      <Text {...LINE_PROPS} variant={isWide ? 'bodyStrong' : 'captionStrong'}>
        {court.name}
      </Text>
      <Text {...LINE_PROPS} variant="tabLabel" color="textMuted">
        {court.isArchived ? t('calendar.archivedCourt') : courtType}
      </Text>
    </Stack>
  );
});
