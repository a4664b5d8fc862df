import {useNumberedDocumentForm} from '@smetka/core/hooks/documents/useNumberedDocumentForm';
import {FormSheet} from '~components/Form';
import DescribedFields from './DescribedFields';

const NumberedDocumentSheet = ({navigation, route}) => {
  const {form, title, submitLabel, fields, deleteDocument} =
    useNumberedDocumentForm({
      ...route.params,
      onSaved: request => navigation.popTo('DocumentPreview', {request}),
      // Also closes the preview of the deleted document.
      onDeleted: () => navigation.pop(2),
    });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={submitLabel}
      onDelete={deleteDocument}>
      <DescribedFields fields={fields} />
    </FormSheet>
  );
};

export default NumberedDocumentSheet;
