import type { Order } from '@padel/core/contract/orderViews.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useNow } from '../../state/serverTime';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';
import { createStyles, RADIUS, useColors } from '../../ui/theme';

const JUST_BOOKED_MS = 15 * MINUTE_MS;
/** How far the first card reaches into the cover. */
const CARD_OVERLAP = 24;
/** On a lower window, the drawing would push the booking's details out of view. */
const DRAWING_MIN_WINDOW_HEIGHT = 760;

/** A court in perspective, with a ball that has just crossed the net. */
function CourtDrawing() {
  const { accent, courtDark, courtLine, onAccent, onCourt } = useColors();
  return (
    <View aria-hidden style={{ alignSelf: 'stretch' }}>
      <Svg width="100%" height={110} viewBox="0 0 390 110" fill="none">
        <Path
          d="M0 62 110 1h170l110 61v48L280 34H110L0 110ZM110 1v33M152 1v33M195 1v33M238 1v33M280 1v33M55 32v40M335 32v40"
          fill={onCourt}
          fillOpacity={0.16}
          stroke={courtLine}
        />
        <Path d="M110 34h170l110 76H0Z" fill={courtDark} />
        <Path d="M100 41h190M38 84h314M195 41v43" stroke={courtLine} />
        <Path
          d="M76 60V46h238v14"
          stroke={onCourt}
          strokeWidth={2}
          fill={onAccent}
          fillOpacity={0.5}
        />
        <Path
          d="M150 40c30-38 90-34 112 20"
          stroke={accent}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Circle cx={267} cy={71} r={9} fill={accent} />
        <Path d="M261 65c4 3 4 9 0 12M273 65c-4 3-4 9 0 12" stroke={onAccent} />
      </Svg>
    </View>
  );
}

/** The blue top of a confirmed booking. If it opens right after the booking, it has a drawing. */
export function BookingCover({ order: { charges } }: { order: Order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openedAtMs] = useState(useNow());
  const isJustBooked = openedAtMs - Date.parse(charges[0]?.occurredAt ?? '') < JUST_BOOKED_MS;
  const hasDrawing = useWindowDimensions().height >= DRAWING_MIN_WINDOW_HEIGHT && isJustBooked;
  return (
    <Stack gap={8} align="center" style={[styles.cover, !hasDrawing && styles.withoutDrawing]}>
      <View style={styles.mark}>
        <Icon icon={Check} color="onAccent" size={30} />
      </View>
      <Heading level={1} variant="title" color="onCourt" isCentered style={styles.heading}>
        {t('bookings.confirmed')}
      </Heading>
      {hasDrawing && <CourtDrawing />}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { paddingTop: 12, marginBottom: -CARD_OVERLAP, backgroundColor: colors.court },
  withoutDrawing: { paddingBottom: CARD_OVERLAP + 12 },
  mark: { padding: 9, borderRadius: RADIUS.round, backgroundColor: colors.accent },
  heading: { paddingHorizontal: 16 },
}));
