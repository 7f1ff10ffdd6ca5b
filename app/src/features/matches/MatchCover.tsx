import type { Match } from '@padel/core/contract/matches.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack } from '../../ui/layout/Layout';
import { HEADER_HEIGHT } from '../../ui/layout/ScreenHeader';
import { Heading, Text } from '../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, PaletteContext } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { CourtStatus, MatchTerms } from './MatchTerms';
import { useMatchFormat } from './useMatchFormat';

/** The blue top of a match's screen. `children` keeps the default palette. */
export function MatchCover({ match, children }: { match: Match; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime } = useFormat();
  const { formatVenue } = useMatchFormat();
  return (
    <Stack style={styles.cover}>
      <PaletteContext value="court">
        <Stack gap={2}>
          <View style={styles.header}>
            <Text variant="bodyStrong">{t('matches.match')}</Text>
            <CourtStatus match={match} />
          </View>
          <Heading level={1} variant="largeTitle">
            {formatDayAndTime(match.startsAt)}
          </Heading>
          <Text variant="caption" color="textMuted">
            {formatVenue(match)}
          </Text>
          <MatchTerms match={match} />
        </Stack>
      </PaletteContext>
      {children}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { padding: 16, paddingTop: 0, marginBottom: 12, backgroundColor: colors.courtDark },
  // Between the buttons of the screen's header.
  header: {
    minHeight: HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE,
  },
}));
