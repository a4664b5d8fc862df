import {useStageForm} from '@smetka/core/hooks/documents/useStageForm';
import FormModal from '../../components/FormModal';
import DescribedFields from './DescribedFields';

const StageModal = ({orderId, stageNumber, onSaved, onDeleted, onClose}) => {
  const {form, title, submitLabel, fields, deleteStage} = useStageForm({
    orderId,
    stageNumber,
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
      onDelete={deleteStage}
      onClose={onClose}>
      <DescribedFields control={form.control} fields={fields} />
    </FormModal>
  );
};

export default StageModal;
