import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Chip} from '~components/Common';
import SuggestionStrip from './SuggestionStrip';

/** A scrolling row of `suggestions`. Pressing one fills the text field `name` of the enclosing form. */
const SuggestionChips = ({name, suggestions}) => {
  const {setValue} = useFormContext();
  const value = useWatch({name});
  return (
    <SuggestionStrip style={styles.strip}>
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
    </SuggestionStrip>
  );
};

const styles = StyleSheet.create({
  strip: {marginTop: -9, marginBottom: -3},
});

export default SuggestionChips;
