import {Stack} from '@mantine/core';
import {useEstimate} from '@smetka/core/hooks/estimate/useEstimate';
import {useCallback, useState} from 'react';
import Card from '../../components/Card';
import AgreementNotice from './AgreementNotice';
import DiscountModal from './DiscountModal';
import EstimateFooter from './EstimateFooter';
import EstimateNameModal from './EstimateNameModal';
import EstimateToolbar from './EstimateToolbar';
import WorkLineModal from './WorkLineModal';
import WorkLinePickerModal from './WorkLinePickerModal';
import EstimateTable from './table/EstimateTable';

const EstimatePanel = ({group}) => {
  const {order} = group;
  const [viewedVariant, setViewedVariant] = useState();
  const [editor, setEditor] = useState(null);
  const [entryRequest, setEntryRequest] = useState(null);
  const handleOpenEditor = useCallback(
    request =>
      request.type === 'addLines'
        ? setEntryRequest(request)
        : setEditor(request),
    [],
  );
  const estimate = useEstimate(group, {
    viewedVariant,
    onOpenEditor: handleOpenEditor,
  });
  const editorProps = {
    ...editor,
    orderId: order.id,
    onClose: () => setEditor(null),
  };

  const handleView = variant => {
    setViewedVariant(variant);
    setEntryRequest(null);
  };

  const handleNameSaved = ({name, variant}) => {
    setEditor(null);
    handleView(variant);
    if (editor.operation === 'addSection') {
      estimate.actions.openAddLines(name);
    }
  };

  return (
    <Card isFlush>
      <Stack gap="xs" px="md" pt={6}>
        <EstimateToolbar estimate={estimate} onView={handleView} />
        {order.agreed_estimate && <AgreementNotice group={group} />}
      </Stack>
      <EstimateTable
        estimate={estimate}
        footer={<EstimateFooter order={order} estimate={estimate} />}
        entryRequest={entryRequest}
        onEntryRequest={setEntryRequest}
      />
      {editor?.type === 'line' && <WorkLineModal {...editorProps} />}
      {editor?.type === 'picker' && (
        <WorkLinePickerModal {...editorProps} section={entryRequest?.section} />
      )}
      {editor?.type === 'discount' && <DiscountModal {...editorProps} />}
      {editor?.type === 'name' && (
        <EstimateNameModal {...editorProps} onSaved={handleNameSaved} />
      )}
    </Card>
  );
};

export default EstimatePanel;
