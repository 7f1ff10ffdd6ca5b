import { formatPhone } from '@padel/core/i18n/format.ts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { openExternalUrl } from '../../platform/links';
import { Avatar } from '../../ui/Avatar';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';

type ParticipantCardProps = {
  person: { displayName: string | null; photoId?: string | null; phone?: string | null };
  description: string;
  onPress?: () => void;
  children?: ReactNode;
};

/** The coach as a student sees them, or the student as the coach does. */
export function ParticipantCard({ person, description, onPress, children }: ParticipantCardProps) {
  const { formatName } = useFormat();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar user={person} />}
        label={formatName(person)}
        description={description}
        isStrong
        onPress={onPress}
      />
      {person.phone ? (
        <ListRow
          icon={Phone}
          label={formatPhone(person.phone)}
          onPress={() => openExternalUrl(`tel:${person.phone}`)}
        />
      ) : null}
      {children}
    </ListCard>
  );
}
