import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useParamsUpdater } from '../../navigation/useAppNavigation';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { useIsWide } from '../../ui/theme';
import type { ConsoleParams } from '../consoles/screens';
import type { FormRequest } from './forms/CalendarForm';

/** The header's controls. On a phone "New booking" is in the footer instead. */
export function CalendarActions({ onOpenForm }: { onOpenForm: (request: FormRequest) => void }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const updateParams = useParamsUpdater<ConsoleParams['ClubConsole']>();
  const BlockButton = isWide ? Chip : IconButton;
  return (
    <Row gap={isWide ? 8 : 0}>
      <IconButton
        icon={Search}
        label={t('calendar.customers.search')}
        isOutlined={isWide}
        onPress={() => updateParams({ section: 'customers' })}
      />
      <BlockButton
        icon={CloudRain}
        label={t('calendar.block.create')}
        onPress={() => onOpenForm({ name: 'block' })}
      />
      {isWide && (
        <Chip
          icon={Plus}
          label={t('calendar.newBooking')}
          isSelected
          onPress={() => onOpenForm({ name: 'newBooking' })}
        />
      )}
    </Row>
  );
}
