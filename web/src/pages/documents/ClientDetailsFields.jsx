import {Button, Title} from '@mantine/core';
import {useClientDetails} from '@smetka/core/hooks/documents/useClientDetails';
import {Plus} from 'lucide-react';
import DescribedFields from './DescribedFields';

/** The fields of PARTY_DETAILS_SHAPE in a client's form, behind a button until they are used. */
const ClientDetailsFields = ({control}) => {
  const {isExpanded, expandFields, title, fields} = useClientDetails(control);
  return isExpanded ? (
    <>
      <Title order={3}>{title}</Title>
      <DescribedFields control={control} fields={fields} />
    </>
  ) : (
    <Button
      variant="subtle"
      mr="auto"
      px="xs"
      leftSection={<Plus size={18} />}
      onClick={expandFields}>
      {title}
    </Button>
  );
};

export default ClientDetailsFields;
