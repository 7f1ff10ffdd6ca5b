import { joinDetails } from '@padel/core/i18n/format.ts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSport } from '../../api/account';
import { BallIcon } from '../../ui/BallIcon';
import type { ChoiceProps } from '../../ui/fields/Chip';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { Icon } from '../../ui/Icon';
import { RadioList } from '../../ui/layout/List';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, useIsCompact } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useCityChoice, useSportChoice } from './choices';

/** The ball switches to the other sport in one press. The names open a sheet with both choices. */
export function SportAndCityPicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const sport = useSport();
  const sportChoice = useSportChoice();
  const cityChoice = useCityChoice();
  const [isOpen, setIsOpen] = useState(false);
  const otherSport = sport === 'padel' ? 'tennis' : 'padel';
  const sportName = t(`sports.${sport}`);
  const cityName = cityChoice.options.find(({ value }) => value === cityChoice.value)?.label;

  function closeOnChange<Value>(choice: ChoiceProps<Value>): ChoiceProps<Value> {
    return {
      ...choice,
      onChange: (value) => {
        setIsOpen(false);
        choice.onChange(value);
      },
    };
  }
  return (
    <>
      <Touchable
        aria-label={t(`common.switchSport.${otherSport}`)}
        onPress={() => sportChoice.onChange(otherSport)}
        style={styles.button}
      >
        <BallIcon size={26} />
        <View style={styles.switchMarker}>
          <Icon icon={ArrowLeftRight} size={10} />
        </View>
      </Touchable>
      <Touchable
        aria-label={joinDetails(t('common.sportAndCity'), sportName, cityName)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.names}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.sport}>
            {sportName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {cityName}
          </Text>
        </View>
        {!isCompact && <Icon icon={ChevronDown} color="textMuted" size={16} />}
      </Touchable>
      {isOpen && (
        <Sheet title={t('common.sportAndCity')} onClose={() => setIsOpen(false)}>
          <SegmentedControl {...closeOnChange(sportChoice)} />
          <RadioList {...closeOnChange(cityChoice)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  switchMarker: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
  names: { maxWidth: 96 },
  sport: { lineHeight: 18 },
}));
