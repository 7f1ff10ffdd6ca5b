import type { ClassStudent } from '@padel/core/contract/classes.ts';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Avatar } from '../../ui/Avatar';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';

/** Who has a spot, as other players see it. */
export function StudentList({ students }: { students: readonly ClassStudent[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  if (students.length === 0) return null;
  return (
    <Section title={t('classes.students')}>
      <ListCard>
        {students.map(({ id: userId, ...student }, index) => {
          const displayName = userId ? formatName(student) : t('matches.guest');
          return (
            <ListRow
              key={userId ?? index}
              leading={<Avatar user={{ ...student, userId, displayName }} size={32} />}
              label={displayName}
              onPress={userId ? () => navigation.navigate('Player', { userId }) : undefined}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
