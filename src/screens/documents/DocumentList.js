import {useNavigation} from '@react-navigation/native';
import {useDocumentList} from '@smetka/core/hooks/documents/useDocumentList';
import {usePlan} from '@smetka/core/hooks/usePlan';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {ListCard, Notice, TextButton} from '~components/Common';
import DocumentRow from './DocumentRow';

const DocumentList = ({group}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {checkPro} = usePlan();
  const {items, isNameMissing, canAddStage} = useDocumentList(group);

  const editName = () =>
    navigation.navigate('DocumentValues', {
      request: items[0].request,
      fieldNames: ['business_name'],
    });
  const addStage = () =>
    checkPro() &&
    navigation.navigate('NumberedDocument', {
      orderId: group.order.id,
      kind: 'certificate',
    });

  return (
    <>
      {isNameMissing && (
        <Notice
          icon={PenLine}
          text={t('documents.missing.business_name')}
          onPress={editName}
        />
      )}
      <ListCard>
        {items.map(item => (
          <DocumentRow key={item.title} item={item} />
        ))}
        {canAddStage && (
          <TextButton
            icon={Plus}
            label={t('documents.stage.title')}
            onPress={addStage}
          />
        )}
      </ListCard>
    </>
  );
};

export default DocumentList;
