import {useDocumentValuesForm} from '@smetka/core/hooks/documents/useDocumentValuesForm';
import {useTranslation} from 'react-i18next';
import {ThemedText} from '~components/Common';
import {FormSheet} from '~components/Form';
import DescribedFields from './DescribedFields';

const DocumentValuesSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const {request, fieldNames, isBeforePreview} = route.params;
  const {form, title, hint, fields} = useDocumentValuesForm({
    request,
    fieldNames,
    // popTo replaces this sheet when no preview is open.
    onSaved: () =>
      isBeforePreview
        ? navigation.popTo('DocumentPreview', {request})
        : navigation.goBack(),
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={isBeforePreview && t('documents.values.open')}>
      <DescribedFields fields={fields} isFirstFocused />
      {hint && (
        <ThemedText variant="caption" color="secondaryText">
          {hint}
        </ThemedText>
      )}
    </FormSheet>
  );
};

export default DocumentValuesSheet;
