import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Chip } from '../../ui/fields/Chip';
import { TextField } from '../../ui/fields/TextField';
import { useSearchField } from '../../ui/fields/useSearchField';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Row } from '../../ui/layout/Layout';
import { PagedList } from '../../ui/layout/PagedList';
import { UserRow } from './UserRow';
import { UserSheet } from './UserSheet';

export function UsersSection() {
  const { t } = useTranslation();
  const { searchText, searchField } = useSearchField(t('moderation.users.search'));
  const [isSuspendedOnly, setIsSuspendedOnly] = useState(false);
  const [userId, setUserId] = useState<string>();
  const query = useApiList('POST /admin/user-searches', {
    body: { text: searchText, isSuspended: isSuspendedOnly || undefined },
  });
  return (
    <ConsoleScreen title={t('moderation.users.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <TextField {...searchField} autoCapitalize="none" />
            <Row>
              <Chip
                role="checkbox"
                label={t('moderation.users.suspended')}
                isSelected={isSuspendedOnly}
                onPress={() => setIsSuspendedOnly(!isSuspendedOnly)}
              />
            </Row>
          </>
        }
        renderItem={(user) => <UserRow user={user} onPress={() => setUserId(user.id)} />}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('moderation.users.empty')}
            message={t('moderation.users.emptyHint')}
          />
        }
      />
      {userId ? <UserSheet userId={userId} onClose={() => setUserId(undefined)} /> : null}
    </ConsoleScreen>
  );
}
