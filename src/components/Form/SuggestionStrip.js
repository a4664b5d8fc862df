import {ScrollView, StyleSheet} from 'react-native';

/** One scrolling line under a field. A press on it keeps the keyboard open. */
const SuggestionStrip = ({style, children}) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={[styles.strip, style]}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({strip: {flexGrow: 0}, content: {gap: 8}});

export default SuggestionStrip;
