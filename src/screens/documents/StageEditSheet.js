import {useStageForm} from '@smetka/core/hooks/documents/useStageForm';
import {FormSheet} from '~components/Form';
import DescribedFields from './DescribedFields';

const StageEditSheet = ({navigation, route}) => {
  const {form, title, submitLabel, fields, deleteStage} = useStageForm({
    ...route.params,
    onSaved: request => navigation.popTo('DocumentPreview', {request}),
    // Also closes the preview of the deleted stage.
    onDeleted: () => navigation.pop(2),
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={submitLabel}
      onDelete={deleteStage}>
      <DescribedFields fields={fields} />
    </FormSheet>
  );
};

export default StageEditSheet;
