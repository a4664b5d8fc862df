import {Box, Button, Stack} from '@mantine/core';
import {useDocumentList} from '@smetka/core/hooks/documents/useDocumentList';
import {usePlan} from '@smetka/core/hooks/usePlan';
import {PenLine, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useEditor} from '../../hooks/useEditor';
import DocumentRow from './DocumentRow';
import DocumentValuesModal from './DocumentValuesModal';
import FillInButton from './FillInButton';
import NumberedDocumentModal from './NumberedDocumentModal';
import PreviewDialog from './PreviewDialog';
import classes from './documents.module.css';

const DocumentList = ({group, onOpenSection}) => {
  const {t} = useTranslation();
  const {checkPro} = usePlan();
  const {items, isNameMissing, canAddStage} = useDocumentList(group);
  const [editor, openEditor] = useEditor();

  const openPreview = initialRequest =>
    openEditor(PreviewDialog, {initialRequest, onOpenSection});
  const editValues = params =>
    openEditor(DocumentValuesModal, {
      ...params,
      submitLabel: t('documents.values.open'),
      onSaved: openPreview,
    });
  const editName = () =>
    openEditor(DocumentValuesModal, {
      request: items[0].request,
      fieldNames: ['business_name'],
    });
  const editNumbered = params =>
    openEditor(NumberedDocumentModal, {...params, onSaved: openPreview});
  const addStage = () =>
    checkPro() && editNumbered({orderId: group.order.id, kind: 'certificate'});

  return (
    <Stack gap="xs">
      {isNameMissing && (
        <Notice
          tone="warning"
          icon={PenLine}
          action={<FillInButton onClick={editName} />}>
          {t('documents.missing.business_name')}
        </Notice>
      )}
      <Box className={[classes.outlined, classes.list]}>
        {items.map(item => (
          <DocumentRow
            key={item.title}
            item={item}
            onPreview={openPreview}
            onEditValues={editValues}
            onEditNumbered={editNumbered}
          />
        ))}
      </Box>
      {canAddStage && (
        <Button
          variant="subtle"
          leftSection={<Plus size={18} />}
          onClick={addStage}>
          {t('documents.stage.title')}
        </Button>
      )}
      {editor}
    </Stack>
  );
};

export default DocumentList;
