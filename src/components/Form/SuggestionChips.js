import {useFormContext, useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '~components/Common';

/** A scrolling row of `suggestions`. Pressing one fills the text field `name` of the enclosing form. */
const SuggestionChips = ({name, suggestions}) => {
  const {setValue} = useFormContext();
  const value = useWatch({name});
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() =>
            setValue(name, suggestion, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, marginTop: -9, marginBottom: -3},
  content: {gap: 8},
});

export default SuggestionChips;
