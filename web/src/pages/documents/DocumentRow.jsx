import {ActionIcon} from '@mantine/core';
import {useDocumentActions} from '@smetka/core/hooks/documents/useDocumentActions';
import {
  Calculator,
  ChevronRight,
  Download,
  FileChartColumn,
  FileCheck,
  FileDiff,
  FilePenLine,
  ReceiptRussianRuble,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import StatusBadge from '../../components/StatusBadge';
import classes from './documents.module.css';

const ICONS_BY_KIND = {
  estimate: Calculator,
  contract: FilePenLine,
  change_order: FileDiff,
  invoice: ReceiptRussianRuble,
  certificate: FileCheck,
  report: FileChartColumn,
};

const DocumentRow = ({item, onPreview, onEditValues, onEditNumbered}) => {
  const {t} = useTranslation();
  const {openDocument, shareDocument, isSharing} = useDocumentActions(item, {
    onPreview,
    onEditValues,
    onEditNumbered,
  });
  const marker = item.isLocked ? (
    <StatusBadge tone="warning" label={t('plan.pro')} />
  ) : (
    <ChevronRight size={18} color="var(--color-control-border)" />
  );
  return (
    <ListRow
      icon={ICONS_BY_KIND[item.request.kind]}
      tone={item.tone}
      title={item.title}
      subtitle={
        <span className={item.hasWarning ? classes.warning : undefined}>
          {item.subtitle}
        </span>
      }
      trailing={!item.canShare && marker}
      actions={
        item.canShare && (
          <ActionIcon
            variant="subtle"
            color="neutral"
            size="input-md"
            mr={-12}
            aria-label={t('documents.downloadNamed', {title: item.title})}
            loading={isSharing}
            onClick={shareDocument}>
            <Download size={20} />
          </ActionIcon>
        )
      }
      onClick={openDocument}
    />
  );
};

export default DocumentRow;
