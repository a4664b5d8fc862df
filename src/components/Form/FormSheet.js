import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActionButton, IconButton} from '~components/Common';
import {BottomSheet} from '~components/Layout';
import useLeaveGuard from './useLeaveGuard';

/** The root of a short editor's sheet route. `form` comes from useChangesForm; `summary` precedes Save. */
const FormSheet = ({
  form,
  title,
  submitLabel,
  summary,
  onDelete,
  scrollRef,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useLeaveGuard(form);
  return (
    <FormProvider {...form}>
      <BottomSheet
        title={title}
        scrollRef={scrollRef}
        headerAction={
          onDelete && (
            <IconButton
              icon={Trash}
              color="danger"
              label={t('common.delete')}
              onPress={onDelete}
            />
          )
        }
        onClose={() => navigation.goBack()}
        footer={
          <>
            {summary}
            <ActionButton
              label={submitLabel ?? t('common.save')}
              onPress={form.submitForm}
            />
          </>
        }>
        {children}
      </BottomSheet>
    </FormProvider>
  );
};

export default FormSheet;
