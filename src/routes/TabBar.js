import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemedText, Touchable} from '~components/Common';
import {TYPOGRAPHY} from '~theme/typography';
import useTheme from '~theme/useTheme';

// Five labels must fit side by side on a 320-point screen.
const MAX_LABEL_SCALE = 1.05;

/** Each tab's options hold its `icon` and `labelKey`. */
const TabBar = ({state, descriptors, navigation, insets}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  const handlePress = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}>
      {state.routes.map((route, index) => {
        const {icon: Icon, labelKey} = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                isSelected && {backgroundColor: colors.accent},
              ]}
            />
            <Icon size={22} color={colors[color]} />
            <ThemedText
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={isSelected && styles.selectedLabel}>
              {t(labelKey)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingBottom: 7},
  indicator: {
    width: 46,
    height: 3,
    marginBottom: 5,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  selectedLabel: {fontFamily: TYPOGRAPHY.heading.fontFamily},
});

export default TabBar;
