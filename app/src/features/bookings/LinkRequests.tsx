import type { LinkRequest } from '@padel/core/contract/customers.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { useIsOnline } from '../../state/connection';
import { confirmAction } from '../../state/overlays';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ButtonRow } from '../../ui/layout/ButtonRow';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { ListRow } from '../../ui/layout/List';
import { Heading } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

function LinkRequestCard({
  request: { customerId, clubName, startsAt },
}: {
  request: LinkRequest;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { formatDayAndTime } = useFormat();
  const { sendRequest, isPending } = useApiMutation('PUT /me/link-requests/:customerId');
  const sendAnswer = (isMine: boolean) => sendRequest({ params: { customerId }, body: { isMine } });
  const isDisabled = !isOnline || isPending;

  async function rejectRequest() {
    const isConfirmed = await confirmAction({
      title: t('bookings.linkRequest.rejectTitle'),
      message: t('bookings.linkRequest.rejectOutcome'),
      confirmLabel: t('bookings.linkRequest.reject'),
      isDestructive: true,
    });
    if (isConfirmed) await sendAnswer(false);
  }
  return (
    <Card gap={0} padding={0}>
      <Row style={styles.header}>
        <Icon icon={BellRing} color="warning" size={16} />
        <Heading variant="captionStrong" color="warning">
          {t('bookings.linkRequest.title')}
        </Heading>
      </Row>
      <Stack gap={0} padding={4}>
        <ListRow label={formatDayAndTime(startsAt)} description={clubName} isStrong />
        <ButtonRow padding={8}>
          <Button
            label={t('bookings.linkRequest.reject')}
            isDisabled={isDisabled}
            onPress={rejectRequest}
          />
          <Button
            variant="subtle"
            label={t('bookings.linkRequest.accept')}
            isDisabled={isDisabled}
            onPress={() => sendAnswer(true)}
          />
        </ButtonRow>
      </Stack>
    </Card>
  );
}

/** Asks about the bookings that staff or a coach entered with the player's phone number. */
export function LinkRequests() {
  const requests = useApiQuery('GET /me/link-requests', {}).data?.items;
  return requests?.map((request) => <LinkRequestCard key={request.customerId} request={request} />);
}

const useStyles = createStyles((colors) => ({
  header: { paddingHorizontal: 16, paddingVertical: 8, backgroundColor: colors.warningSubtle },
}));
