import {Button, Stack} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import Dialog from './Dialog';
import DialogFooter from './DialogFooter';
import LeaveGuard from './LeaveGuard';

/** Mantine's focus trap starts at `data-autofocus`, and otherwise at the close button. */
function markFirstField(formElement) {
  if (formElement && !formElement.querySelector('[data-autofocus]')) {
    formElement
      .querySelector(':read-write')
      ?.setAttribute('data-autofocus', '');
  }
}

/** `form` is the result of useRecordForm or useChangesForm. Its `onSaved` closes the modal. */
const FormModal = ({
  form,
  onClose,
  submitLabel,
  onDelete,
  children,
  ...dialogProps
}) => {
  const {t} = useTranslation();

  const handleClose = async () => {
    if (await form.confirmLeave()) {
      onClose();
    }
  };

  const handleSubmit = event => {
    event.preventDefault();
    // React events cross portals, so they would also submit the form that opened this one.
    event.stopPropagation();
    form.submitForm();
  };

  const handleKeyDown = event => {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
      handleSubmit(event);
    }
  };

  return (
    <Dialog onClose={handleClose} {...dialogProps}>
      <form
        ref={markFirstField}
        noValidate
        onSubmit={handleSubmit}
        onKeyDown={handleKeyDown}>
        <LeaveGuard form={form} />
        <Stack gap="md">{children}</Stack>
        <DialogFooter>
          {onDelete && (
            <Button
              variant="subtle"
              color="danger"
              mr="auto"
              onClick={() => onDelete()}>
              {t('common.delete')}
            </Button>
          )}
          <Button variant="default" visibleFrom="xs" onClick={handleClose}>
            {t('common.cancel')}
          </Button>
          <Button type="submit">{submitLabel ?? t('common.save')}</Button>
        </DialogFooter>
      </form>
    </Dialog>
  );
};

export default FormModal;
