import type { PendingActions } from '@padel/core/contract/agenda.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Card, Row } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { InvitationRow } from './InvitationRow';
import { LinkRequestRow } from './LinkRequestRow';
import { ScoreRow } from './ScoreRow';
import { UnpaidShareRow } from './UnpaidShareRow';

/** What others wait for comes first, and the scores that nobody has reported last. */
export function PendingActionList({ actions }: { actions: PendingActions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const renderScores = (hasResult: boolean) =>
    actions.scores
      .filter(({ result }) => Boolean(result) === hasResult)
      .map((score) => <ScoreRow key={score.matchId} score={score} />);
  const rows = [
    ...actions.invitations.map((invitation) => (
      <InvitationRow key={invitation.id} invitation={invitation} />
    )),
    ...renderScores(true),
    ...actions.shares.map((share) => <UnpaidShareRow key={share.orderId} share={share} />),
    ...actions.linkRequests.map((request) => (
      <LinkRequestRow key={request.customerId} request={request} />
    )),
    ...renderScores(false),
  ];
  if (rows.length === 0) return null;
  return (
    <Card gap={0} padding={0}>
      <Row style={styles.header}>
        <Icon icon={BellRing} color="warning" size={16} />
        <Heading variant="captionStrong" color="warning">
          {t('agenda.pendingCount', { count: rows.length })}
        </Heading>
      </Row>
      <View role="list">{rows}</View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingHorizontal: 12, paddingVertical: 8, backgroundColor: colors.warningSubtle },
}));
