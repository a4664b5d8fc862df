import {SPACING} from '@smetka/core/tokens';
import {ScrollView} from 'react-native';
import useScrollProps from './useScrollProps';

/** Scrolling content of a bounded size, with a gap between its children. */
const ScreenScroll = ({canRefresh = true, ...scrollViewProps}) => {
  const scrollProps = useScrollProps(canRefresh);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        {gap: SPACING.cardGap},
      ]}
      {...scrollViewProps}
    />
  );
};

export default ScreenScroll;
