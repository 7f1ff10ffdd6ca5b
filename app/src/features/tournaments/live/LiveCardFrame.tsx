import type { Tournament, TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CapacityBar } from '../../../ui/CapacityBar';
import { Icon } from '../../../ui/Icon';
import { Card, Row, Stack } from '../../../ui/layout/Layout';
import { StatusText } from '../../../ui/StatusText';
import { Text } from '../../../ui/Text';
import { PaletteContext, useColors } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { useTournamentText } from '../useTournamentText';

const MAX_SEGMENT_COUNT = 12;

/** `details` arrive after the list. */
export type LiveCardProps = { tournament: TournamentSummary; details: Tournament | undefined };

type LiveCardFrameProps = {
  tournament: TournamentSummary;
  progress?: { label: string; value: number; max: number };
  ownGameText?: string;
  children?: ReactNode;
};

export function LiveCardFrame({ tournament, progress, ownGameText, children }: LiveCardFrameProps) {
  const { t } = useTranslation();
  const { accent } = useColors();
  const { formatDistance } = useFormat();
  const { title, formatLabel } = useTournamentText(tournament);
  const { club, ownRole } = tournament;
  return (
    <PaletteContext value="ink">
      <Card padding={0} gap={0} style={styles.card}>
        <Stack gap={8} padding={16}>
          <Row isWrapping>
            <StatusText icon={Radio} color="accent" label={t('tournaments.live.now')} />
            {progress && (
              <>
                <Text variant="caption">{progress.label}</Text>
                <View style={styles.progress}>
                  <CapacityBar {...progress} isSegmented={progress.max <= MAX_SEGMENT_COUNT} />
                </View>
              </>
            )}
          </Row>
          <Stack gap={0}>
            <Text variant="title" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(
                ownRole === 'organiser' && t('tournaments.roles.organiser'),
                tournament.title && formatLabel,
                club.name,
                formatDistance(club),
              )}
            </Text>
          </Stack>
          {children}
        </Stack>
        {ownGameText ? (
          <Row padding={12} style={{ backgroundColor: accent, paddingLeft: 16 }}>
            <Text variant="bodyStrong" color="onAccent" isFlexible>
              {ownGameText}
            </Text>
            <Icon icon={ChevronRight} color="onAccent" />
          </Row>
        ) : null}
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  progress: { flexGrow: 1, flexBasis: 96 },
});
