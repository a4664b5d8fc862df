import {PickerButton} from '~components/Form';
import useShowChoice from './useShowChoice';

/** A field that opens the menu of `choice`: `{label, options, value, onChange}`. */
const ChoiceButton = ({choice, placeholder}) => {
  const showChoice = useShowChoice();
  return (
    <PickerButton
      label={choice.label}
      text={choice.options.find(({value}) => value === choice.value)?.label}
      placeholder={placeholder}
      onPress={() => showChoice(choice)}
    />
  );
};

export default ChoiceButton;
