import {
  AmountField,
  ChecklistField,
  ChoiceField,
  DateField,
  TextField,
} from '~components/Form';

const INPUTS_BY_TYPE = {
  text: {Field: TextField},
  digits: {Field: TextField, inputMode: 'numeric'},
  phone: {Field: TextField, inputMode: 'tel'},
  multiline: {Field: TextField, multiline: true},
  amount: {Field: AmountField},
  date: {Field: DateField},
  optionalDate: {Field: DateField, isOptional: true},
  choice: {Field: ChoiceField},
  checklist: {Field: ChecklistField},
};

const isTextInput = field =>
  [TextField, AmountField].includes(INPUTS_BY_TYPE[field?.type]?.Field);

/** Renders the FieldDescriptions `fields` in the enclosing form. */
const DescribedFields = ({fields, isFirstFocused}) =>
  fields.map(({type, ...fieldProps}, index) => {
    const {Field, ...inputProps} = INPUTS_BY_TYPE[type];
    const nextField = fields[index + 1];
    return (
      <Field
        key={fieldProps.name}
        {...inputProps}
        {...fieldProps}
        {...(type === 'text' &&
          isTextInput(nextField) && {nextName: nextField.name})}
        {...(isFirstFocused &&
          index === 0 &&
          isTextInput({type}) && {autoFocus: true})}
      />
    );
  });

export default DescribedFields;
