import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/fields/Chip';
import { Row } from '../../ui/layout/Layout';
import { useIsWide } from '../../ui/theme';
import type { FormRequest } from './forms/CalendarForm';

type CalendarActionsProps = {
  /** The details panel takes part of the header's width. */
  isCompact: boolean;
  onOpenForm: (request: FormRequest) => void;
};

/** The header's controls. A wide window has the search in its sidebar, and a phone "New booking" in its footer. */
export function CalendarActions({ isCompact, onOpenForm }: CalendarActionsProps) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const courtBlockAction = {
    icon: CloudRain,
    label: t('calendar.block.create'),
    onPress: () => onOpenForm({ name: 'courtBlock' }),
  };
  return useIsWide() ? (
    <Row>
      {isCompact ? <IconButton {...courtBlockAction} isOutlined /> : <Chip {...courtBlockAction} />}
      <Chip
        icon={Plus}
        label={t('calendar.newBooking')}
        isSelected
        onPress={() => onOpenForm({ name: 'newBooking' })}
      />
    </Row>
  ) : (
    <Row gap={0}>
      <IconButton
        icon={Search}
        label={t('customers.search')}
        onPress={() => updateParams({ section: 'customers' })}
      />
      <IconButton {...courtBlockAction} />
    </Row>
  );
}
