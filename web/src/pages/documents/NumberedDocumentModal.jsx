import {useNumberedDocumentForm} from '@smetka/core/hooks/documents/useNumberedDocumentForm';
import FormModal from '../../components/FormModal';
import DescribedFields from './DescribedFields';

const NumberedDocumentModal = ({
  orderId,
  kind,
  number,
  onSaved,
  onDeleted,
  onClose,
}) => {
  const {form, title, submitLabel, fields, deleteDocument} =
    useNumberedDocumentForm({
      orderId,
      kind,
      number,
      onSaved: request => {
        onClose();
        onSaved(request);
      },
      onDeleted,
    });
  return (
    <FormModal
      form={form}
      title={title}
      submitLabel={submitLabel}
      onDelete={deleteDocument}
      onClose={onClose}>
      <DescribedFields control={form.control} fields={fields} />
    </FormModal>
  );
};

export default NumberedDocumentModal;
