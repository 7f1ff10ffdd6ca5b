import type { Match } from '@padel/core/contract/matchViews.ts';
import { canDecideDispute } from '@padel/core/domain/matches.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useIsOnline } from '../../../state/connection';
import { useUserId } from '../../../state/session';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { Stack } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { PagedList } from '../../../ui/layout/PagedList';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { useSeatNames } from '../useSeatNames';
import { ScoreSheet } from './ScoreSheet';
import { SetScoreCard } from './SetScoreCard';

function ResolutionButtons({ match }: { match: Match }) {
  const { t } = useTranslation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const closeSheet = () => setIsCorrecting(false);
  const submission = useApiMutation('PUT /admin/disputes/:matchId/resolution', {
    isErrorInline: isCorrecting,
    onSuccess: closeSheet,
  });
  const isDisabled = !useIsOnline() || submission.isPending;
  const params = { matchId: match.id };

  function resolveDispute(resolution: 'upheld' | 'voided') {
    return submission.sendRequest(
      { params, body: { resolution } },
      {
        title: t(`disputes.${resolution}.title`),
        message: t(`disputes.${resolution}.message`),
        confirmLabel: t(`disputes.${resolution}.action`),
        isDestructive: resolution === 'voided',
      },
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          label={t('disputes.upheld.action')}
          isDisabled={isDisabled}
          onPress={() => resolveDispute('upheld')}
        />
        <Button
          label={t('results.actions.correct')}
          isDisabled={isDisabled}
          onPress={() => setIsCorrecting(true)}
        />
        <Button
          variant="secondaryDestructive"
          label={t('disputes.voided.action')}
          isDisabled={isDisabled}
          onPress={() => resolveDispute('voided')}
        />
      </ButtonRow>
      {isCorrecting && (
        <ScoreSheet
          match={match}
          submission={submission}
          onSubmit={(score) =>
            submission.sendRequest({ params, body: { resolution: 'corrected', ...score } })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function DisputeCard({ match, adminCount }: { match: Match; adminCount: number }) {
  const canDecide = canDecideDispute(match, useUserId(), adminCount);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormat();
  const { getName } = useSeatNames(match.seats);
  const { id: matchId, club, sport, matchType, seats, result } = match;
  return (
    <ListCard>
      <ListRow
        label={formatDayAndTime(match.startsAt)}
        description={joinDetails(club.name, t(`sports.${sport}`), t(`matches.types.${matchType}`))}
        isStrong
        onPress={() => navigation.navigate('Match', { matchId })}
      />
      {result && (
        <Stack gap={8} padding={12}>
          <Text variant="captionStrong" color="textMuted">
            {t('results.reportedBy', { name: getName(result.reportedBy) })}
          </Text>
          <SetScoreCard seats={seats} score={result} />
          <Notice
            tone="warning"
            icon={Scale}
            title={getName(result.disputedBy)}
            message={result.disputeReason ?? undefined}
          />
          {canDecide ? (
            <ResolutionButtons match={match} />
          ) : (
            <Notice message={t('errors.own_dispute')} />
          )}
        </Stack>
      )}
    </ListCard>
  );
}

export function DisputesSection() {
  const { t } = useTranslation();
  const query = useApiList('GET /admin/disputes', {});
  return (
    <ConsoleScreen title={t('disputes.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(match) => (
          <DisputeCard match={match} adminCount={query.data?.adminCount ?? 1} />
        )}
        emptyState={
          <EmptyState icon={Scale} title={t('disputes.empty')} message={t('disputes.emptyHint')} />
        }
      />
    </ConsoleScreen>
  );
}
