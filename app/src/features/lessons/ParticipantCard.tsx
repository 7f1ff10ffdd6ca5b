import type { Lesson } from '@padel/core/contract/lessons.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/Avatar';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';

type ParticipantCardProps = {
  person: { displayName: string | null; photoId?: string | null };
  lesson: Pick<Lesson, 'kind' | 'sport'>;
  children?: ReactNode;
};

/** The coach as a student sees them, or the student as the coach does. */
export function ParticipantCard({ person, lesson, children }: ParticipantCardProps) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar user={person} />}
        label={formatName(person)}
        description={joinDetails(t(`lessons.kinds.${lesson.kind}`), t(`sports.${lesson.sport}`))}
        isStrong
      />
      {children}
    </ListCard>
  );
}
