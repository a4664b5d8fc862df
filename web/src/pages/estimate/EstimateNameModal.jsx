import {useEstimateNameForm} from '@smetka/core/hooks/estimate/useEstimateNameForm';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import TextField from '../../components/fields/TextField';

/** Names a new, copied or existing variant or section. Other props go to useEstimateNameForm. */
const EstimateNameModal = ({onClose, ...options}) => {
  const {t} = useTranslation();
  const {form, title, placeholder, hint} = useEstimateNameForm(options);
  return (
    <FormModal form={form} title={title} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('estimate.line.name')}
        placeholder={placeholder}
        description={hint}
        onFocus={event => event.target.select()}
      />
    </FormModal>
  );
};

export default EstimateNameModal;
