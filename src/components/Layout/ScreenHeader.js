import {useNavigation} from '@react-navigation/native';
import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';

/**
 * The navy header. `topContent` precedes the title row, `actions` end it, and `children` follow it.
 * `isCompact` limits the title and the subtitle to one line each.
 */
const ScreenHeader = ({
  title,
  subtitle,
  hasBackButton,
  isCompact,
  actions,
  topContent,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        hasBackButton && !children && styles.titleBar,
        {backgroundColor: colors.header, paddingTop: insets.top + 8},
      ]}>
      {topContent}
      {title ? (
        <View style={[styles.titleRow, hasBackButton && styles.wideRow]}>
          {hasBackButton && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              variant="header"
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.titles}>
            <ThemedText
              variant={hasBackButton ? 'heading' : 'title'}
              color="headerText"
              role="heading"
              numberOfLines={isCompact ? 1 : 2}>
              {title}
            </ThemedText>
            {typeof subtitle === 'string' ? (
              <ThemedText
                variant="caption"
                color="headerSecondaryText"
                numberOfLines={isCompact ? 1 : 2}>
                {subtitle}
              </ThemedText>
            ) : (
              subtitle
            )}
          </View>
          {actions && (
            <View
              style={[styles.actions, hasBackButton && styles.denseActions]}>
              {actions}
            </View>
          )}
        </View>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: 12,
    paddingHorizontal: 20,
    paddingBottom: 16,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    zIndex: 1,
  },
  titleBar: {paddingBottom: 10},
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  wideRow: {marginLeft: -10, marginRight: -8},
  titles: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: 10, marginLeft: 4},
  denseActions: {gap: 2, marginLeft: 0},
});

export default ScreenHeader;
