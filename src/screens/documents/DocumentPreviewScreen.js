import {useDocumentPreview} from '@smetka/core/hooks/documents/useDocumentPreview';
import {SPACING} from '@smetka/core/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  ChipGroup,
  EmptyPlaceholder,
  Notice,
} from '~components/Common';
import {
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScroll,
} from '~components/Layout';
import useIsNarrow from '~hooks/useIsNarrow';
import DocumentViewer from './DocumentViewer';

const PreviewContent = ({preview}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const {variantChoice, missingNotice, failureNotice, editAction, isPreparing} =
    preview;
  const missingRow = missingNotice && (
    <Notice icon={PenLine} {...missingNotice} />
  );
  // Two fixed notices would take half of a small screen, so after a failure they scroll with the rows.
  const fixedNotice = !failureNotice && missingRow;
  const rowsHeader = failureNotice && (
    <>
      <Notice icon={CloudOff} {...failureNotice} />
      {missingRow}
    </>
  );
  return (
    <>
      {(variantChoice || fixedNotice) && (
        <View style={styles.toolbar}>
          {variantChoice && <ChipGroup {...variantChoice} />}
          {fixedNotice}
        </View>
      )}
      <DocumentViewer
        pdf={preview.pdf}
        rows={preview.rows}
        rowsHeader={rowsHeader}
      />
      <ScreenFooter isRow>
        {editAction && (
          <ActionButton
            variant="secondary"
            icon={isNarrow ? undefined : Pencil}
            {...editAction}
          />
        )}
        {failureNotice ? (
          <ActionButton
            label={t('common.retry')}
            onPress={preview.retryDownload}
            style={styles.mainButton}
          />
        ) : (
          <ActionButton
            variant="accent"
            icon={Share2}
            label={t(
              isPreparing ? 'documents.preview.preparing' : 'documents.share',
            )}
            isLoading={isPreparing}
            onPress={preview.shareDocument}
            style={styles.mainButton}
          />
        )}
      </ScreenFooter>
    </>
  );
};

const DocumentPreviewScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {request} = route.params;
  const preview = useDocumentPreview(request, {
    onRequestChange: nextRequest =>
      navigation.setParams({request: nextRequest}),
    onEditValues: params => navigation.navigate('DocumentValues', params),
    onEditNumbered: params => navigation.navigate('NumberedDocument', params),
    onEditWorkLines: () =>
      navigation.popTo('Order', {
        orderId: request.orderId,
        section: 'workLines',
      }),
    onEditBusinessDetails: () => navigation.navigate('BusinessDetails'),
  });
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        isCompact
        title={preview.title}
        subtitle={preview.subtitle}
      />
      {preview.unavailableText ? (
        <ScreenScroll>
          <EmptyPlaceholder
            icon={FileX}
            tone="neutral"
            title={t('documents.preview.unavailable')}
            message={preview.unavailableText}
          />
        </ScreenScroll>
      ) : (
        <PreviewContent preview={preview} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  toolbar: {gap: 8, paddingHorizontal: SPACING.gutter, paddingVertical: 8},
  mainButton: {flex: 1},
});

export default DocumentPreviewScreen;
