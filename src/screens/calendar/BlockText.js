import {getInitials} from '@smetka/domain/text';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ThemedText} from '~components/Common';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '~theme/typography';
import GridText from './GridText';

const MIN_SENTENCE_WIDTH = 90;
const MIN_WORD_WIDTH = 36;
const RESERVED_HEIGHT = 8;
const MAX_WORD_COUNT = 2;
// A preposition stays with the word after it.
const WORD_PATTERN = /(\S{1,2}\s+)?\S+/g;

const countLines = (height, lineHeight) =>
  Math.max(Math.floor((height - RESERVED_HEIGHT) / lineHeight), 1);

/** As much of a visit's description as fits a block of `width` by `height`. */
const BlockText = ({order, startText, hoursText, color, width, height}) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  if (width >= MIN_SENTENCE_WIDTH) {
    return [order.title, hoursText, order.address]
      .filter(Boolean)
      .slice(0, countLines(height, TYPOGRAPHY.caption.lineHeight * fontScale))
      .map((line, lineIndex) => (
        <ThemedText
          key={lineIndex}
          variant={lineIndex === 0 ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          style={styles.sentence}>
          {line}
        </ThemedText>
      ));
  }

  // One word a line: wrapping would break the words of a narrow column in the middle.
  const words = (order.title.match(WORD_PATTERN) ?? []).slice(
    0,
    MAX_WORD_COUNT,
  );
  const lineCount = countLines(height, TYPOGRAPHY.tab.lineHeight);
  const lines = lineCount > 1 ? [startText, ...words] : words;
  return (width >= MIN_WORD_WIDTH ? lines : [getInitials(order.title)])
    .slice(0, lineCount)
    .map((line, lineIndex) => (
      <GridText key={lineIndex} isStrong color={color}>
        {line}
      </GridText>
    ));
};

const styles = StyleSheet.create({sentence: {paddingHorizontal: 6}});

export default BlockText;
