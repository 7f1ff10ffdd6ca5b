import type { Enrollment } from '@padel/core/contract/classes.ts';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { formatClassTitle } from '../../components/texts/classText';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListRow } from '../../ui/layout/List';

export function ClassLinkRow({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={UsersRound}
      label={formatClassTitle(t, enrollment)}
      onPress={() => navigation.navigate('Class', { classId: enrollment.classId })}
    />
  );
}
