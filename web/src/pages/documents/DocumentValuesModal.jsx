import {Text} from '@mantine/core';
import {useDocumentValuesForm} from '@smetka/core/hooks/documents/useDocumentValuesForm';
import FormModal from '../../components/FormModal';
import DescribedFields from './DescribedFields';

const DocumentValuesModal = ({
  request,
  fieldNames,
  submitLabel,
  onSaved,
  onClose,
}) => {
  const {form, title, hint, fields} = useDocumentValuesForm({
    request,
    fieldNames,
    onSaved: savedRequest => {
      onClose();
      onSaved?.(savedRequest);
    },
  });
  return (
    <FormModal
      form={form}
      title={title}
      submitLabel={submitLabel}
      onClose={onClose}>
      <DescribedFields control={form.control} fields={fields} />
      {hint && (
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      )}
    </FormModal>
  );
};

export default DocumentValuesModal;
