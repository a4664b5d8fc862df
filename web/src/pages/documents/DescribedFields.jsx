import AmountField from '../../components/fields/AmountField';
import ChecklistField from '../../components/fields/ChecklistField';
import DateField from '../../components/fields/DateField';
import MultilineField from '../../components/fields/MultilineField';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import classes from './documents.module.css';

const INPUTS_BY_TYPE = {
  text: {Field: TextField},
  digits: {Field: TextField, inputMode: 'numeric'},
  phone: {Field: TextField, type: 'tel'},
  multiline: {Field: MultilineField, className: classes.wideField},
  amount: {Field: AmountField},
  date: {Field: DateField},
  optionalDate: {Field: DateField},
  choice: {Field: SelectField},
  checklist: {Field: ChecklistField},
};

/** Renders the FieldDescriptions `fields`, in two columns where they fit. */
const DescribedFields = ({control, fields}) => (
  <div className={classes.fields}>
    {fields.map(({type, hint, ...fieldProps}) => {
      const {Field, ...inputProps} = INPUTS_BY_TYPE[type];
      return (
        <Field
          key={fieldProps.name}
          control={control}
          description={hint}
          {...inputProps}
          {...fieldProps}
        />
      );
    })}
  </div>
);

export default DescribedFields;
