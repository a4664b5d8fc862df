// The card's one virtualized list: the summary, the section chips, then the rows of the open section.
import {RADII, SPACING} from '@smetka/core/tokens';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipGroup, ThemedText} from '~components/Common';
import {ScreenList} from '~components/Layout';
import useTheme from '~theme/useTheme';
import useRevealAddedRow from './useRevealAddedRow';

// The scroll offset at which the order's title has passed under the top bar.
const COLLAPSE_OFFSET = 24;
// The height of the chips and of a section's first row.
const MIN_SECTION_HEIGHT = 160;
// The part of the list that the pinned chips and their caption cover.
const PINNED_HEIGHT = 100;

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
  const [caption, setCaption] = useState(null);
  useRevealAddedRow(listRef, section);

  const getCaptionAt = scrollOffset => {
    const list = listRef.current;
    const rowOffset = scrollOffset + PINNED_HEIGHT - list.getFirstItemOffset();
    let index = list.getFirstVisibleIndex();
    while (list.getLayout(index + 1)?.y < rowOffset) {
      index += 1;
    }
    return section.rows[index] && section.getCaption(section.rows[index]);
  };
  const handleScroll = ({nativeEvent: {contentOffset}}) => {
    onCollapseChange(contentOffset.y > COLLAPSE_OFFSET);
    setIsPinned(contentOffset.y > pinOffsetRef.current);
    setIsOverscrolled(contentOffset.y < 0);
    setCaption(section.getCaption ? getCaptionAt(contentOffset.y) : null);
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
          {section.getCaption && caption && (
            <ThemedText
              testID="pinned-caption"
              variant="captionStrong"
              color="secondaryText"
              numberOfLines={1}
              style={styles.caption}>
              {caption}
            </ThemedText>
          )}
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
  caption: {marginTop: 10, marginBottom: -4, paddingHorizontal: 4},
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
