import {FlashList} from '@shopify/flash-list';
import {SPACING} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useScrollProps from './useScrollProps';

// FlashList otherwise keeps the visible row in place, which hides a row added at the top.
const SCROLL_ANCHORING = {disabled: true};

/** A virtualized list that fills a screen. `header` scrolls with it. Other props go to FlashList. */
const ScreenList = ({header, canRefresh = true, ...listProps}) => {
  const scrollProps = useScrollProps(canRefresh);
  return (
    <FlashList
      {...scrollProps}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds a gap after the header only when the header renders something. */}
          <View />
        </View>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({header: {gap: SPACING.cardGap}});

export default ScreenList;
