import {useEstimateNameForm} from '@smetka/core/hooks/estimate/useEstimateNameForm';
import {useTranslation} from 'react-i18next';
import {FormSheet, TextField} from '~components/Form';

/** Names a new, copied or existing variant or section. */
const EstimateNameSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const {orderId, operation} = route.params;
  const isNewSection = operation === 'addSection';
  const {form, title, placeholder, hint} = useEstimateNameForm({
    ...route.params,
    onSaved: ({name, variant}) =>
      isNewSection
        ? navigation.replace('WorkLinePicker', {
            orderId,
            variant,
            section: name,
          })
        : navigation.popTo('Order', {orderId, variant}, {merge: true}),
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={isNewSection ? t('estimate.addLines') : undefined}>
      <TextField
        name="name"
        label={t('estimate.line.name')}
        placeholder={placeholder}
        hint={hint}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
};

export default EstimateNameSheet;
