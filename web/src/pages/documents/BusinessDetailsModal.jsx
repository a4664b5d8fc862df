import {Title} from '@mantine/core';
import {useBusinessDetailsForm} from '@smetka/core/hooks/documents/useBusinessDetailsForm';
import {usePlan} from '@smetka/core/hooks/usePlan';
import {Crown} from 'lucide-react';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import DescribedFields from './DescribedFields';
import LogoField from './LogoField';

const BusinessDetailsModal = ({onClose}) => {
  const {t} = useTranslation();
  const {isPro, checkPro} = usePlan();
  const {form, headerFields, sections} = useBusinessDetailsForm({
    onSaved: onClose,
  });
  return (
    <FormModal
      form={form}
      title={t('account.businessDetails')}
      size={680}
      onClose={onClose}>
      <DescribedFields control={form.control} fields={headerFields} />
      <LogoField />
      {!isPro && (
        <Notice
          tone="warning"
          icon={Crown}
          action={
            <NoticeButton onClick={checkPro}>
              {t('common.aboutPro')}
            </NoticeButton>
          }>
          {t('documents.business.proHint')}
        </Notice>
      )}
      {sections.map(({key, title, fields}) => (
        <Fragment key={key}>
          <Title order={3} size="h2" mt="xs">
            {title}
          </Title>
          <DescribedFields control={form.control} fields={fields} />
        </Fragment>
      ))}
    </FormModal>
  );
};

export default BusinessDetailsModal;
