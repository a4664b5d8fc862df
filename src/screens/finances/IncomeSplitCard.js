// The ring that splits a period's income into materials, expenses and the remainder.
import {useIncomeSplit} from '@smetka/core/hooks/finances/useIncomeSplit';
import {sumBy} from '@smetka/domain/collections';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Card, ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';
import LegendMark, {LEGEND_MARK_SIZE} from './LegendMark';

const RING_SIZE = 144;
const RING_WIDTH = 20;
const RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const CENTER_MAX_FONT_SCALE = 1.2;
const MARK_GAP = 8;

const Ring = ({segments}) => {
  const {colors} = useTheme();
  // A circle's stroke starts at three o'clock, and the first segment starts at the top.
  const getStartAngle = index =>
    sumBy(segments.slice(0, index), segment => segment.fraction) * 360 - 90;
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
      <Circle {...CIRCLE_PROPS} stroke={colors.neutralBackground} />
      {segments.map(({key, color, fraction}, index) => (
        <Circle
          key={key}
          {...CIRCLE_PROPS}
          testID={`split-segment-${key}`}
          stroke={colors[color]}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(${getStartAngle(index)} ${RING_SIZE / 2} ${RING_SIZE / 2})`}
        />
      ))}
    </Svg>
  );
};

const IncomeSplitCard = ({finances}) => {
  const {t} = useTranslation();
  const {segments, center, legend, note} = useIncomeSplit(finances);
  return (
    <Card style={styles.card}>
      <ThemedText variant="heading" role="heading">
        {t('finances.split.title')}
      </ThemedText>
      <View style={styles.chart}>
        <View accessible style={styles.ring}>
          <Ring segments={segments} />
          <ThemedText
            variant={center.caption ? 'title' : 'heading'}
            color={center.tone}
            maxFontSizeMultiplier={CENTER_MAX_FONT_SCALE}>
            {center.value}
          </ThemedText>
          {center.caption && (
            <ThemedText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={CENTER_MAX_FONT_SCALE}>
              {center.caption}
            </ThemedText>
          )}
        </View>
        <View style={styles.legend}>
          {legend.map(({key, color, tone, label, value}) => (
            <View key={key} accessible testID={`finances-${key}`}>
              <View style={styles.label}>
                <LegendMark color={color} />
                <ThemedText variant="caption" color="secondaryText">
                  {label}
                </ThemedText>
              </View>
              <ThemedText
                variant="bodyStrong"
                color={tone}
                style={styles.value}>
                {value}
              </ThemedText>
            </View>
          ))}
        </View>
      </View>
      {note && (
        <ThemedText variant="caption" color="secondaryText">
          {note}
        </ThemedText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 12},
  // A legend too wide for the row moves under the ring.
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 24,
    rowGap: 12,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: {flexGrow: 1, gap: 8},
  label: {flexDirection: 'row', alignItems: 'center', gap: MARK_GAP},
  value: {marginLeft: LEGEND_MARK_SIZE + MARK_GAP},
});

export default IncomeSplitCard;
