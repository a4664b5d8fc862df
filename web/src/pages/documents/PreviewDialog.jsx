import {Button, Stack} from '@mantine/core';
import {useDocumentPreview} from '@smetka/core/hooks/documents/useDocumentPreview';
import {
  CloudOff,
  Download,
  FileX,
  PenLine,
  Pencil,
  Printer,
} from 'lucide-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import Dialog from '../../components/Dialog';
import DialogFooter from '../../components/DialogFooter';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Notice from '../../components/Notice';
import {useEditor} from '../../hooks/useEditor';
import BusinessDetailsModal from './BusinessDetailsModal';
import DocumentValuesModal from './DocumentValuesModal';
import FillInButton from './FillInButton';
import ModelRows from './ModelRows';
import NumberedDocumentModal from './NumberedDocumentModal';
import classes from './documents.module.css';

// The viewer's own toolbar would save the file under the random name of its blob: URL.
const VIEWER_PARAMETERS = '#toolbar=0&navpanes=0&view=FitH';

const PreviewContent = ({preview}) => {
  const {t} = useTranslation();
  const frameRef = useRef(null);
  const {pdf, variantChoice, missingNotice, failureNotice, editAction} =
    preview;
  // False in most phone browsers, which download a PDF instead of showing it in a frame.
  const hasViewer = navigator.pdfViewerEnabled;
  return (
    <>
      <Stack gap="xs" className={classes.preview}>
        {variantChoice && <ChipGroup {...variantChoice} />}
        {missingNotice && (
          <Notice
            tone="warning"
            icon={PenLine}
            action={
              missingNotice.onPress && (
                <FillInButton onClick={missingNotice.onPress} />
              )
            }>
            {missingNotice.text}
          </Notice>
        )}
        {failureNotice && (
          <Notice tone={failureNotice.tone} icon={CloudOff}>
            {failureNotice.text}
          </Notice>
        )}
        {pdf && hasViewer ? (
          <iframe
            key={pdf.uri}
            ref={frameRef}
            title={pdf.fileName}
            src={pdf.uri + VIEWER_PARAMETERS}
            className={classes.viewer}
          />
        ) : (
          <ModelRows label={preview.title} rows={preview.rows} />
        )}
      </Stack>
      <DialogFooter>
        {editAction && (
          <Button
            variant="default"
            mr="auto"
            leftSection={<Pencil size={18} />}
            onClick={editAction.onPress}>
            {editAction.label}
          </Button>
        )}
        {hasViewer && (
          <Button
            variant="default"
            leftSection={<Printer size={18} />}
            disabled={!pdf}
            onClick={() => frameRef.current.contentWindow.print()}>
            {t('documents.print')}
          </Button>
        )}
        {failureNotice ? (
          <Button onClick={preview.retryDownload}>{t('common.retry')}</Button>
        ) : (
          <Button
            color="accent"
            leftSection={<Download size={18} />}
            loading={preview.isPreparing}
            onClick={preview.shareDocument}>
            {t('documents.download')}
          </Button>
        )}
      </DialogFooter>
    </>
  );
};

const PreviewDialog = ({initialRequest, onOpenSection, onClose}) => {
  const {t} = useTranslation();
  const [request, setRequest] = useState(initialRequest);
  const [editor, openEditor] = useEditor();
  const preview = useDocumentPreview(request, {
    onRequestChange: setRequest,
    onEditValues: params => openEditor(DocumentValuesModal, params),
    onEditNumbered: params =>
      openEditor(NumberedDocumentModal, {
        ...params,
        onSaved: setRequest,
        onDeleted: onClose,
      }),
    onEditWorkLines: () => onOpenSection('workLines'),
    onEditBusinessDetails: () => openEditor(BusinessDetailsModal),
  });
  return (
    <Dialog title={preview.title} size={900} yOffset="3dvh" onClose={onClose}>
      {preview.unavailableText ? (
        <EmptyPlaceholder
          icon={FileX}
          tone="neutral"
          title={t('documents.preview.unavailable')}
          message={preview.unavailableText}
        />
      ) : (
        <PreviewContent preview={preview} />
      )}
      {editor}
    </Dialog>
  );
};

export default PreviewDialog;
