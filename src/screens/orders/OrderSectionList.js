// The card's one virtualized list: the summary, the section chips, then the rows of the open section.
import {RADII, SPACING} from '@smetka/core/tokens';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipGroup} from '~components/Common';
import {ScreenList} from '~components/Layout';
import useTheme from '~theme/useTheme';

// The scroll offset at which the order's title has passed under the top bar.
const COLLAPSE_OFFSET = 36;
// The height of the chips and of a section's first row.
const MIN_SECTION_HEIGHT = 160;

const OrderSectionList = ({
  heading,
  summary,
  sections,
  section,
  onSectionChange,
  onCollapseChange,
}) => {
  const {colors} = useTheme();
  const listRef = useRef(null);
  const pinOffsetRef = useRef(Infinity);
  const listHeightRef = useRef(Infinity);
  const [isPinned, setIsPinned] = useState(false);
  const [isOverscrolled, setIsOverscrolled] = useState(false);

  const handleScroll = ({nativeEvent: {contentOffset}}) => {
    onCollapseChange(contentOffset.y > COLLAPSE_OFFSET);
    setIsPinned(contentOffset.y > pinOffsetRef.current);
    setIsOverscrolled(contentOffset.y < 0);
  };
  const handleTopLayout = ({nativeEvent: {layout}}) => {
    pinOffsetRef.current = layout.height - RADII.header;
  };
  const handleListLayout = ({nativeEvent: {layout}}) => {
    listHeightRef.current = layout.height;
  };
  const handleSectionChange = key => {
    const isSectionOffscreen =
      listHeightRef.current - pinOffsetRef.current < MIN_SECTION_HEIGHT;
    if (isPinned || isSectionOffscreen) {
      listRef.current.scrollToOffset({
        offset: pinOffsetRef.current,
        animated: false,
      });
    }
    onSectionChange(key);
  };

  const chips = (
    <ChipGroup
      options={sections.map(({key, label, count}) => ({
        value: key,
        label,
        count,
      }))}
      value={section.key}
      onChange={handleSectionChange}
    />
  );

  return (
    <View onLayout={handleListLayout} style={styles.container}>
      {/* Fills the gap that pulling the list down opens in the header on iOS. */}
      {isOverscrolled && (
        <View style={[styles.overscroll, {backgroundColor: colors.header}]} />
      )}
      <ScreenList
        ref={listRef}
        testID="order-sections"
        data={section.rows}
        keyExtractor={row => `${section.key}/${row.key}`}
        getItemType={row => `${section.key}/${row.type}`}
        renderItem={({item}) => section.renderRow(item)}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        header={
          <>
            <View onLayout={handleTopLayout} style={styles.top}>
              {heading}
              <View
                style={[styles.summary, {backgroundColor: colors.background}]}>
                {summary}
              </View>
            </View>
            <View aria-hidden={isPinned}>{chips}</View>
          </>
        }
      />
      {isPinned && (
        <View
          style={[styles.pinnedChips, {backgroundColor: colors.background}]}>
          {chips}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, marginTop: -RADII.header},
  overscroll: {position: 'absolute', top: 0, left: 0, right: 0, height: 160},
  top: {marginTop: -SPACING.gutter, marginHorizontal: -SPACING.gutter},
  summary: {gap: SPACING.cardGap, padding: SPACING.gutter, paddingBottom: 0},
  pinnedChips: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingTop: RADII.header + SPACING.cardGap,
    paddingBottom: 10,
    paddingHorizontal: SPACING.gutter,
  },
});

export default OrderSectionList;
