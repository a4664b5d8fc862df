import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/**
 * A row of a ListCard or CardSegment. `leading` or `icon` precedes the title, `children` follow the
 * subtitle, and `value` and `trailing` end the row. `control` is outside the row's own touch target.
 */
const ListRow = ({
  icon: Icon,
  leading,
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'secondaryText',
  subtitleLineCount,
  value,
  valueColor = 'text',
  detail,
  trailing,
  control,
  hasChevron,
  isCompact,
  children,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container
        {...touchableProps}
        style={[styles.content, isCompact && styles.compact]}>
        {Icon ? <Icon size={20} color={colors[titleColor]} /> : leading}
        <View style={styles.body}>
          <View style={styles.columns}>
            <View style={styles.texts}>
              <ThemedText variant="bodyStrong" color={titleColor}>
                {title}
              </ThemedText>
              {subtitle ? (
                <ThemedText
                  variant="caption"
                  color={subtitleColor}
                  numberOfLines={subtitleLineCount}>
                  {subtitle}
                </ThemedText>
              ) : null}
            </View>
            {value ? (
              <ThemedText variant="bodyStrong" color={valueColor}>
                {value}
              </ThemedText>
            ) : null}
            {detail ? (
              <ThemedText variant="caption" color="secondaryText">
                {detail}
              </ThemedText>
            ) : null}
          </View>
          {children}
        </View>
        {trailing}
        {hasChevron && <ChevronRight size={18} color={colors.controlBorder} />}
      </Container>
      {control}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  content: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  compact: {paddingVertical: 7},
  body: {flex: 1},
  // A value too wide for the row moves under the title.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
});

export default ListRow;
