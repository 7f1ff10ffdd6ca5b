import type { Verification } from '@padel/core/contract/coachViews.ts';
import { formatRating, joinDetails } from '@padel/core/i18n/format.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { MutationButton } from '../../../components/MutationButton';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { TextField } from '../../../ui/fields/TextField';
import { useSearchField } from '../../../ui/fields/useSearchField';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { Row } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { PagedList } from '../../../ui/layout/PagedList';
import { useFormat } from '../../../ui/useFormat';

function VerificationCard({ verification }: { verification: Verification }) {
  const { t } = useTranslation();
  const { formatName, formatDate } = useFormat();
  const { id: verificationId, player, coach, sport, beforeMilli, afterMilli } = verification;
  const ratings = [beforeMilli, afterMilli].filter((ratingMilli) => ratingMilli !== null);

  return (
    <ListCard>
      <ListRow
        leading={<Avatar user={player} />}
        label={formatName(player)}
        description={joinDetails(
          t('coachAdmin.verifiedBy', { name: formatName(coach) }),
          t(`sports.${sport}`),
          formatDate(verification.createdAt, 'withYear'),
        )}
        isStrong
      />
      <Row padding={8} justify="space-between" isWrapping>
        <Badge tone="accent" label={ratings.map(formatRating).join(' → ')} />
        {verification.isUndone ? (
          <Badge tone="neutral" label={t('coachAdmin.undone')} />
        ) : (
          <MutationButton
            variant="secondaryDestructive"
            label={t('coachAdmin.undo')}
            routeKey="DELETE /admin/verifications/:verificationId"
            input={{ params: { verificationId } }}
            confirmation={{
              title: t('coachAdmin.undoTitle', { name: formatName(player) }),
              isDestructive: true,
            }}
          />
        )}
      </Row>
    </ListCard>
  );
}

export function VerificationsSection() {
  const { t } = useTranslation();
  const { searchText: name, searchField } = useSearchField(t('coaches.searchByName'));
  const query = useApiList('POST /admin/verification-searches', { body: { text: name } });
  return (
    <ConsoleScreen title={t('coachAdmin.verifications')} isScrollable={false}>
      <PagedList
        query={query}
        header={<TextField {...searchField} />}
        renderItem={(verification) => <VerificationCard verification={verification} />}
        emptyState={<EmptyState icon={BadgeCheck} title={t('coachAdmin.noVerifications')} />}
      />
    </ConsoleScreen>
  );
}
