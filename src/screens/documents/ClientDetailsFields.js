import {useClientDetails} from '@smetka/core/hooks/documents/useClientDetails';
import Plus from 'lucide-react-native/icons/plus';
import {useFormContext} from 'react-hook-form';
import {SectionTitle, TextButton} from '~components/Common';
import DescribedFields from './DescribedFields';

/** The fields of PARTY_DETAILS_SHAPE in a client's form, behind a button until they are used. */
const ClientDetailsFields = () => {
  const {isExpanded, expandFields, title, fields} = useClientDetails(
    useFormContext().control,
  );
  return isExpanded ? (
    <>
      <SectionTitle title={title} />
      <DescribedFields fields={fields} />
    </>
  ) : (
    <TextButton icon={Plus} label={title} onPress={expandFields} />
  );
};

export default ClientDetailsFields;
