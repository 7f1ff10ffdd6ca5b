import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { isScoreboardCodeValid } from '@padel/core/domain/tournaments/scoreboardCode.ts';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../../components/ShareButton';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useNow } from '../../../state/serverTime';
import { Button, IconButton } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { useTournamentText } from '../useTournamentText';
import { ScoreboardQrCode, useScoreboardLink } from './ScoreboardQrCode';

/** Opens a sheet with the public scoreboard's QR code and link. */
export function ScoreboardButton({ tournament }: { tournament: Scoreboard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { title } = useTournamentText(tournament);
  const { path, shortAddress } = useScoreboardLink(tournament);
  const hasShortAddress = isScoreboardCodeValid(tournament, new Date(useNow()));
  const label = t('tournaments.scoreboard.title');

  function openScoreboard() {
    setIsOpen(false);
    navigation.navigate('Scoreboard', { tournamentId: tournament.id });
  }
  return (
    <>
      <IconButton icon={QrCode} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              variant="primary"
              label={t('tournaments.scoreboard.open')}
              onPress={openScoreboard}
            />
          }
        >
          <Stack align="center">
            <ScoreboardQrCode scoreboard={tournament} size={200} />
            {hasShortAddress && (
              <Stack gap={2} align="center">
                <Text variant="caption" color="textMuted">
                  {t('tournaments.scoreboard.address')}
                </Text>
                <Text variant="title" selectable isCentered>
                  {shortAddress}
                </Text>
              </Stack>
            )}
          </Stack>
          <Row>
            <Text color="textMuted" isFlexible>
              {t('tournaments.scoreboard.hint')}
            </Text>
            <ShareButton text={title} path={path} isForBrowser />
          </Row>
        </Sheet>
      )}
    </>
  );
}
