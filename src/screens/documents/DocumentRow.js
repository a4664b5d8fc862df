import {useNavigation} from '@react-navigation/native';
import {useDocumentActions} from '@smetka/core/hooks/documents/useDocumentActions';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import Calculator from 'lucide-react-native/icons/calculator';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ReceiptRussianRuble from 'lucide-react-native/icons/receipt-russian-ruble';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton, IconTile, ListRow, StatusBadge} from '~components/Common';
import useTheme from '~theme/useTheme';

const ICONS_BY_KIND = {
  estimate: Calculator,
  contract: FilePenLine,
  change_order: FileDiff,
  invoice: ReceiptRussianRuble,
  certificate: FileCheck,
  report: FileChartColumn,
};

const DocumentRow = ({item}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {openDocument, shareDocument, isSharing} = useDocumentActions(item, {
    onPreview: request => navigation.navigate('DocumentPreview', {request}),
    onEditValues: params =>
      navigation.navigate('DocumentValues', {...params, isBeforePreview: true}),
    onEditNumbered: params => navigation.navigate('NumberedDocument', params),
  });

  const shareControl = isSharing ? (
    <ActivityIndicator
      aria-label={t('documents.preview.preparing')}
      color={colors.text}
      style={styles.control}
    />
  ) : (
    <IconButton
      icon={Share2}
      label={t('documents.shareNamed', {title: item.title})}
      onPress={shareDocument}
      style={styles.control}
    />
  );

  return (
    <ListRow
      leading={
        <IconTile icon={ICONS_BY_KIND[item.request.kind]} tone={item.tone} />
      }
      title={item.title}
      subtitle={item.subtitle}
      subtitleColor={item.hasWarning ? 'warning' : 'secondaryText'}
      trailing={
        item.isLocked && <StatusBadge tone="warning" label={t('plan.pro')} />
      }
      hasChevron={!item.canShare && !item.isLocked}
      control={item.canShare && shareControl}
      onPress={openDocument}
    />
  );
};

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the card's padding.
  control: {width: MIN_TOUCH_SIZE, marginLeft: -8, marginRight: -11},
});

export default DocumentRow;
