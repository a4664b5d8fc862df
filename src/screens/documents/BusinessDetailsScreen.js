import {useBusinessDetailsForm} from '@smetka/core/hooks/documents/useBusinessDetailsForm';
import {usePlan} from '@smetka/core/hooks/usePlan';
import Crown from 'lucide-react-native/icons/crown';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, SectionTitle} from '~components/Common';
import {FormScreen} from '~components/Form';
import DescribedFields from './DescribedFields';
import LogoField from './LogoField';

const BusinessDetailsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {isPro, checkPro} = usePlan();
  const {form, headerFields, sections} = useBusinessDetailsForm({
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} title={t('account.businessDetails')}>
      <DescribedFields
        fields={headerFields}
        isFirstFocused={form.formState.defaultValues.business_name === ''}
      />
      <LogoField />
      {!isPro && (
        <Notice
          icon={Crown}
          text={t('documents.business.proHint')}
          onPress={checkPro}
        />
      )}
      {sections.map(({key, title, fields}) => (
        <Fragment key={key}>
          <SectionTitle title={title} />
          <DescribedFields fields={fields} />
        </Fragment>
      ))}
    </FormScreen>
  );
};

export default BusinessDetailsScreen;
