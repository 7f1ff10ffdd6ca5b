import type { Lineup } from '@padel/core/contract/matchViews.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../state/connection';
import { AvatarStack } from '../../../ui/AvatarStack';
import { Button } from '../../../ui/Button';
import { Card, Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { joinNames, SHORT_NAME_LENGTH } from '../useSeatNames';

type LineupCardProps = {
  lineup: Lineup;
  isPending: boolean;
  onInvite: (userIds: string[]) => unknown;
};

export function LineupCard({
  lineup: { players, startsAt },
  isPending,
  onInvite,
}: LineupCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formatName } = useFormat();
  return (
    <Card padding={12}>
      <Row gap={12}>
        <AvatarStack people={players} size={42} />
        <Stack gap={0} isFlexible>
          <Text variant="bodyStrong">
            {joinNames(formatDistinctNames(players.map(formatName), SHORT_NAME_LENGTH))}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('invitations.playedOn', { startsAt })}
          </Text>
        </Stack>
      </Row>
      <Button
        variant="subtle"
        icon={Repeat}
        label={t('invitations.samePlayers')}
        isDisabled={!isOnline}
        isPending={isPending}
        onPress={() => onInvite(players.map(({ id }) => id))}
      />
    </Card>
  );
}
