import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../ui/layout/List';

const EFFECTS = [
  { name: 'erased', icon: Eraser },
  { name: 'cancelled', icon: CalendarX },
  { name: 'kept', icon: Trophy },
] as const;

export function DeletionSummary() {
  const { t } = useTranslation();
  return (
    <ListCard>
      {EFFECTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          label={t(`deletion.effects.${name}.title`)}
          description={t(`deletion.effects.${name}.body`)}
          isStrong
        />
      ))}
    </ListCard>
  );
}
