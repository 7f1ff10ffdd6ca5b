import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Ellipse, Path, Svg } from 'react-native-svg';
import { Card, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles, useColors } from '../../ui/theme';

/** In a shorter window, such as above a keyboard, each part would push the phone field out of view. */
const MIN_WINDOW_HEIGHTS = { text: 500, illustration: 620 };

/** A padel court in perspective, with a ball in flight over its net. */
function CourtIllustration() {
  const { accent, court, onAccent, onCourt } = useColors();
  const lineProps = { stroke: onCourt, strokeWidth: 1.5, fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width="100%" height={104} viewBox="0 0 360 104" preserveAspectRatio="xMidYMax meet">
        <Path
          {...lineProps}
          d="M112 32V6H248V32M112 6 12 54V104M248 6 348 54V104M157 6V32M203 6V32M72 25V61M288 25V61"
          strokeOpacity={0.35}
        />
        <Path {...lineProps} d="M12 104 112 32H248L348 104" fill={onCourt} fillOpacity={0.12} />
        <Path {...lineProps} d="M102 39H258M29 92H331M180 39V92" />
        <Path {...lineProps} d="M72 46H288V61H72Z" fill={onAccent} fillOpacity={0.55} />
        <Path {...lineProps} d="M132 36Q190-14 236 52" stroke={accent} strokeDasharray="2 5" />
        <Ellipse cx={244} cy={85} rx={10} ry={2.5} fill={onAccent} fillOpacity={0.35} />
        <Circle cx={244} cy={66} r={12} fill={accent} />
        <Path {...lineProps} d="M235 58c6 4 6 12 0 16M253 58c-6 4-6 12 0 16" stroke={court} />
      </Svg>
    </View>
  );
}

export function WelcomeBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHTS.text) return null;
  return (
    <Card gap={0} padding={0} style={styles.banner}>
      <Stack gap={4} padding={16}>
        <Text variant="title" color="accent" isCentered>
          {t('welcome.title')}
        </Text>
        <Text color="onCourt" isCentered>
          {t('welcome.message')}
        </Text>
      </Stack>
      {height >= MIN_WINDOW_HEIGHTS.illustration && <CourtIllustration />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { borderWidth: 0, backgroundColor: colors.court },
}));
