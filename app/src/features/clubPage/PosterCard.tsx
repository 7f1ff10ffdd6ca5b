import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ShareButton } from '../../components/ShareButton';
import { printDocument } from '../../platform/printDocument';
import { getTelegramClient } from '../../platform/telegram';
import { showToast } from '../../state/overlays';
import { Button } from '../../ui/Button';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { QrCode } from '../../ui/QrCode';
import { Heading, Text } from '../../ui/Text';
import { PaletteContext } from '../../ui/theme';
import { renderPoster } from './renderPoster';
import { useClubLink } from './useClubLink';

export function PosterCard({ club, slug }: { club: ClubSettings; slug: string }) {
  const { t } = useTranslation();
  const link = useClubLink(slug);
  const callToAction = t(`clubPage.poster.callsToAction.${club.kind}`);

  async function printPoster() {
    const html = renderPoster({ ...club, ...link, callToAction, hint: t('clubPage.poster.hint') });
    await printDocument(html).catch(() => showToast(t('errors.internal_error')));
    // Telegram's web view can ignore printing without an error.
    if (getTelegramClient()) showToast(t('clubPage.poster.telegramHint'));
  }
  return (
    <PaletteContext value="ink">
      <Card padding={24} gap={16} align="center">
        <Stack gap={2} style={{ alignSelf: 'stretch' }}>
          <Heading variant="title" isCentered>
            {club.name}
          </Heading>
          <Text color="textMuted" isCentered>
            {callToAction}
          </Text>
        </Stack>
        <QrCode url={link.url} label={link.shortAddress} size={176} />
        <Row justify="center" isWrapping style={{ alignSelf: 'stretch' }}>
          <Button
            variant="primary"
            icon={Printer}
            label={t(Platform.OS === 'web' ? 'clubPage.poster.print' : 'clubPage.poster.share')}
            onPress={printPoster}
          />
          <ShareButton
            variant="secondary"
            label={t('clubPage.shareLink')}
            text={club.name}
            path={link.path}
            isForBrowser
          />
        </Row>
      </Card>
    </PaletteContext>
  );
}
