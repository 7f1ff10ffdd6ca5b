import type { Match, MatchPreview, MatchSummary } from '@padel/core/contract/matchViews.ts';
import { HEADER_HEIGHT } from '@padel/core/design/tokens.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelTerms } from '../../components/LevelRequirement';
import { getTelegramClient } from '../../platform/telegram';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout/Layout';
import { Heading, Text } from '../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, PaletteContext } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { CourtStatus } from './CourtStatus';

/** The blue top of a match's screen. `children` keeps the default palette. */
export function MatchCover({
  match,
  children,
}: {
  match: Match | MatchSummary | MatchPreview;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime, formatDistance, formatDuration } = useFormat();
  const { club, status, visibility } = match;
  const needsCourt = (status === 'open' || status === 'full') && match.shareTetri === null;
  return (
    <Stack style={styles.cover}>
      <PaletteContext value="court">
        <Stack gap={2}>
          <Row style={[styles.header, !getTelegramClient() && styles.withBack]}>
            <Icon icon={visibility === 'private' ? Lock : Globe} size={18} />
            <Text variant="bodyStrong">{t(`matches.visibilities.${visibility}`)}</Text>
          </Row>
          <Heading level={1} variant="largeTitle">
            {formatDayAndTime(match.startsAt)}
          </Heading>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              club.name,
              'court' in match && match.court?.name,
              formatDistance(club),
              t(`sports.${match.sport}`),
              formatDuration(match.durationMinutes),
            )}
          </Text>
          <LevelTerms lead={t(`matches.types.${match.matchType}`)} requirement={match} />
          {needsCourt && <CourtStatus match={match} />}
        </Stack>
      </PaletteContext>
      {children}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { padding: 16, paddingTop: 0, marginBottom: 12, backgroundColor: colors.courtDark },
  // Between the buttons of the screen's header.
  header: { minHeight: HEADER_HEIGHT, paddingRight: 2 * MIN_TOUCH_SIZE },
  // Telegram shows the back button in its own bar.
  withBack: { paddingLeft: MIN_TOUCH_SIZE + 4 },
}));
