import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useGoBack } from '../../../screenPaths/useAppNavigation';
import { IconButton } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Screen } from '../../../ui/layout/Screen';
import { Heading, Text } from '../../../ui/Text';
import { getFormatComponents } from '../formatComponents';
import { useTournamentText } from '../useTournamentText';
import { ScoreboardQrCode } from './ScoreboardQrCode';
import { TV_SIZE, tvText } from './tvStyles';

export function TvScoreboard({ scoreboard }: { scoreboard: Scoreboard }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { width, height } = useWindowDimensions();
  const { title, statusLabel, timeLabel } = useTournamentText(scoreboard);
  const { TvBoard } = getFormatComponents(scoreboard);
  const scale = Math.min(width / TV_SIZE.width, height / TV_SIZE.height);
  return (
    <Screen title={title} header={<View />} isScrollable={false} isFullWidth>
      <View style={styles.window}>
        <Stack gap={24} style={[styles.canvas, { transform: [{ scale }] }]}>
          <Row gap={24}>
            <IconButton icon={ChevronLeft} label={t('common.back')} isOutlined onPress={goBack} />
            <Stack gap={4} isFlexible>
              <Heading level={1} numberOfLines={1} style={tvText.title}>
                {title}
              </Heading>
              <Text color="textMuted" numberOfLines={1} style={tvText.body}>
                <Text color="primary" style={tvText.strong}>
                  {statusLabel}
                </Text>
                {` · ${joinDetails(scoreboard.club.name, timeLabel)}`}
              </Text>
            </Stack>
            <Text color="textMuted" style={[tvText.caption, styles.qrCaption]}>
              {t('tournaments.scoreboard.scan')}
            </Text>
            <ScoreboardQrCode scoreboard={scoreboard} size={176} />
          </Row>
          <Row gap={24} align="stretch" isFlexible>
            <TvBoard scoreboard={scoreboard} />
          </Row>
        </Stack>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  canvas: { ...TV_SIZE, paddingHorizontal: 48, paddingVertical: 32 },
  qrCaption: { maxWidth: 260, textAlign: 'right' },
});
