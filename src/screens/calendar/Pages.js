import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

const Page = ({index, isCurrent, position, width, children}) => {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (index - position.get()) * width}],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[{width}, !isCurrent && styles.adjacentPage, offsetStyle]}>
      {children}
    </Animated.View>
  );
};

/** The current page of `pager` between its two neighbours. The current page sets the height. */
const Pages = ({pager: {pages, position, pageWidth}, renderPage}) => (
  <View style={[styles.viewport, {width: pageWidth}]}>
    {pages.map(({index, date, isCurrent}) => (
      <Page
        key={index}
        index={index}
        isCurrent={isCurrent}
        position={position}
        width={pageWidth}>
        {renderPage(date)}
      </Page>
    ))}
  </View>
);

const styles = StyleSheet.create({
  viewport: {overflow: 'hidden'},
  adjacentPage: {position: 'absolute', top: 0, left: 0},
});

export default Pages;
