import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/Avatar';
import { QueryView } from '../../ui/feedback/QueryView';
import { Card, Row, Section } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { BanButton } from './BanButton';
import { useBannedPlayers } from './useBannedPlayers';

export function BannedPlayers({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const query = useBannedPlayers(clubId);
  return (
    <Section title={t('calendar.bans.title')}>
      <QueryView query={query} cardCount={1}>
        {({ items }) => (
          <Card>
            {items.length === 0 && <Text color="textMuted">{t('calendar.bans.empty')}</Text>}
            {items.map((player) => (
              <Row key={player.id} justify="space-between" isWrapping>
                <Row style={{ flexShrink: 1 }}>
                  <Avatar user={player} />
                  <Text variant="bodyStrong">{formatName(player)}</Text>
                </Row>
                <BanButton clubId={clubId} player={player} />
              </Row>
            ))}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
