import {Button} from '@mantine/core';
import {useIndustryPicker} from '@smetka/core/hooks/auth/useIndustryPicker';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';
import DialogFooter from '../../components/DialogFooter';
import IndustryOptions from '../auth/IndustryOptions';

const IndustryDialog = ({onClose}) => {
  const {t} = useTranslation();
  const picker = useIndustryPicker({onSaved: onClose});
  return (
    <Dialog title={t('auth.industry.title')} size={680} onClose={onClose}>
      <IndustryOptions picker={picker} />
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button onClick={picker.saveIndustry}>{t('common.save')}</Button>
      </DialogFooter>
    </Dialog>
  );
};

export default IndustryDialog;
