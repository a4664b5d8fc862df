// Twelve months of income, with each month's profit drawn over it and a loss below the axis.
import {useTrend} from '@smetka/core/hooks/finances/useTrend';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Card, ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';
import LegendMark from './LegendMark';

const PLOT_HEIGHT = 132;
const PLOT_TOP_MARGIN = 8;
const TICK_HEIGHT = 2 * PLOT_TOP_MARGIN;
const MONTH_LABEL_WIDTH = 40;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the distance of `kopecks` from the top of the plot. */
function getOffset(kopecks, ticks) {
  const maximum = ticks[ticks.length - 1];
  return ((maximum - kopecks) / (maximum - ticks[0])) * PLOT_HEIGHT;
}

const Bar = ({kopecks, ticks, color}) => {
  const {colors} = useTheme();
  const top = getOffset(Math.max(kopecks, 0), ticks);
  const height = getOffset(Math.min(kopecks, 0), ticks) - top;
  return (
    <View
      style={[
        styles.bar,
        kopecks < 0 ? styles.negativeBar : styles.positiveBar,
        {top, height, backgroundColor: colors[color]},
      ]}
    />
  );
};

const MonthColumn = ({month, ticks, hasLabel}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.column}>
      <View
        style={[
          styles.bars,
          month.isSelected && {backgroundColor: colors.warningBackground},
        ]}>
        {ticks.map(tick => (
          <View
            key={tick}
            style={[
              styles.gridLine,
              {top: getOffset(tick, ticks), backgroundColor: colors.border},
            ]}
          />
        ))}
        <Bar kopecks={month.receivedKopecks} ticks={ticks} color="infoFill" />
        <Bar
          kopecks={month.profitKopecks}
          ticks={ticks}
          color={month.profitKopecks < 0 ? 'dangerFill' : 'successFill'}
        />
      </View>
      {hasLabel && (
        <ThemedText
          variant="tab"
          color={month.isSelected ? 'warning' : 'secondaryText'}
          align="center"
          allowFontScaling={false}
          style={styles.monthLabel}>
          {month.shortLabel}
        </ThemedText>
      )}
    </View>
  );
};

// A column is too narrow for a touch target, so the whole plot is one control.
const Plot = ({trend: {months, ticks}, onSelect}) => {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const selectedIndex = months.findIndex(month => month.isSelected);
  const selectMonth = index => months[index] && onSelect(months[index].period);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({x}) => selectMonth(Math.floor((x / width) * months.length)));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        // iOS has no trait for role="slider".
        accessibilityRole="adjustable"
        aria-label={t('finances.trend.title')}
        aria-valuetext={months[selectedIndex].description}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          selectMonth(selectedIndex + (actionName === 'increment' ? 1 : -1))
        }
        onLayout={({nativeEvent: {layout}}) => setWidth(layout.width)}
        style={styles.plot}>
        {months.map((month, index) => (
          <MonthColumn
            key={month.month}
            month={month}
            ticks={ticks}
            hasLabel={index % 2 === selectedIndex % 2}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

const TrendCard = ({period, onSelect}) => {
  const {t} = useTranslation();
  const trend = useTrend(period);
  if (!trend) {
    return null;
  }
  const selectedMonth = trend.months.find(({month}) => month === period.month);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ThemedText variant="heading" role="heading">
          {t('finances.trend.title')}
        </ThemedText>
        <View style={styles.legend}>
          {trend.legend.map(({label, color}) => (
            <View key={color} style={styles.legendItem}>
              <LegendMark color={color} />
              <ThemedText variant="caption" color="secondaryText">
                {label}
              </ThemedText>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          {trend.ticks.map(tick => (
            <ThemedText
              key={tick}
              variant="tab"
              color="secondaryText"
              allowFontScaling={false}
              style={styles.tick}>
              {trend.formatTick(tick)}
            </ThemedText>
          ))}
        </View>
        <Plot trend={trend} onSelect={onSelect} />
      </View>
      {selectedMonth && (
        <ThemedText variant="caption" color="secondaryText">
          {selectedMonth.description}
        </ThemedText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
  chart: {flexDirection: 'row', gap: 6},
  axis: {
    height: PLOT_HEIGHT + TICK_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  tick: {lineHeight: TICK_HEIGHT},
  plot: {flex: 1, flexDirection: 'row', marginTop: PLOT_TOP_MARGIN},
  column: {flex: 1, alignItems: 'center', gap: 6},
  bars: {alignSelf: 'stretch', height: PLOT_HEIGHT},
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
  },
  bar: {position: 'absolute', left: '22%', right: '22%'},
  positiveBar: {borderTopLeftRadius: 3, borderTopRightRadius: 3},
  negativeBar: {borderBottomLeftRadius: 3, borderBottomRightRadius: 3},
  monthLabel: {width: MONTH_LABEL_WIDTH},
});

export default TrendCard;
