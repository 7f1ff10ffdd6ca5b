import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout/Layout';
import { useIsWide } from '../../ui/theme';
import { SellButton } from '../products/sell/SellButton';
import type { FormRequest } from './forms/CalendarForm';

const LABELLED_MIN_WINDOW_WIDTH = 1200;

type CalendarActionsProps = {
  clubId: string;
  /** The details panel takes part of the header's width. */
  isCompact: boolean;
  onOpenForm: (request: FormRequest) => void;
};

/** The header's controls. A wide window has the search in its sidebar, and a phone "New booking" in its footer. */
export function CalendarActions({ clubId, isCompact, onOpenForm }: CalendarActionsProps) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const isIconOnly = useWindowDimensions().width < LABELLED_MIN_WINDOW_WIDTH || isCompact;
  const courtBlockAction = {
    icon: CloudRain,
    label: t('calendar.block.create'),
    onPress: () => onOpenForm({ name: 'courtBlock' }),
  };
  return useIsWide() ? (
    <Row>
      <SellButton clubId={clubId} isIconOnly={isIconOnly} />
      {isIconOnly ? (
        <IconButton {...courtBlockAction} isOutlined />
      ) : (
        <Button {...courtBlockAction} />
      )}
      <Button
        variant="subtle"
        icon={Plus}
        label={t('calendar.newBooking')}
        onPress={() => onOpenForm({ name: 'newBooking' })}
      />
    </Row>
  ) : (
    <Row gap={0}>
      <IconButton
        icon={Search}
        label={t('customers.search')}
        onPress={() => updateParams({ section: 'customers', customerFilter: 'all' })}
      />
      <IconButton {...courtBlockAction} />
    </Row>
  );
}
