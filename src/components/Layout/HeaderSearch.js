import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, ThemedTextInput} from '~components/Common';
import useIsNarrow from '~hooks/useIsNarrow';
import {getInputTypography} from '~theme/typography';
import useTheme from '~theme/useTheme';

/** The search field of a ScreenHeader. `children`, such as a filter button, follow it. */
const HeaderSearch = ({
  value,
  onChangeText,
  placeholder,
  autoFocus,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      <View style={[styles.field, {backgroundColor: colors.headerControl}]}>
        <Search size={18} color={colors.headerSecondaryText} />
        <ThemedTextInput
          role="searchbox"
          aria-label={t('common.search')}
          value={value}
          onChangeText={onChangeText}
          placeholder={isNarrow ? t('common.search') : placeholder}
          placeholderTextColor={colors.headerSecondaryText}
          autoFocus={autoFocus}
          autoCorrect={false}
          enterKeyHint="search"
          numberOfLines={1}
          style={[styles.input, {color: colors.headerText}]}
        />
        {value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clear')}
            variant="header"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADII.control,
  },
  input: {
    ...getInputTypography('body'),
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
  },
});

export default HeaderSearch;
