// The work lines of the order card. The route parameter `variant` is the variant on screen.
import {useNavigation, useRoute} from '@react-navigation/native';
import {getSectionLabel} from '@smetka/core/hooks/estimate/estimateTexts';
import {useEstimate} from '@smetka/core/hooks/estimate/useEstimate';
import {SPACING} from '@smetka/core/tokens';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, EmptyPlaceholder, TextButton} from '~components/Common';
import AgreementNotice from './AgreementNotice';
import EstimateMenuButton from './EstimateMenuButton';
import SectionRow from './SectionRow';
import TotalsBreakdown from './TotalsBreakdown';
import VariantTiles from './VariantTiles';
import WorkLineRow from './WorkLineRow';
import useCollapsedSections from './useCollapsedSections';

const ROUTES_BY_EDITOR_TYPE = {
  addLines: 'WorkLinePicker',
  agreement: 'EstimateAgreement',
  discount: 'EstimateDiscount',
  line: 'WorkLineEdit',
  name: 'EstimateName',
};

// Past this, the menu under the total is several screens away, so it also precedes the lines.
const LONG_ESTIMATE_ROW_COUNT = 20;

const buildRow = type => ({key: type, type});

const useWorkLinesSection = (group, {isOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isReordering, setIsReordering] = useState(false);
  const orderId = group.order.id;
  const handleOpenEditor = useCallback(
    ({type, ...params}) =>
      navigation.navigate(ROUTES_BY_EDITOR_TYPE[type], {orderId, ...params}),
    [navigation, orderId],
  );
  const handleView = useCallback(
    variant => navigation.setParams({variant}),
    [navigation],
  );
  const {rows, lineCount, variants, totals, actions, menus} = useEstimate(
    group,
    {
      isOpen,
      viewedVariant: useRoute().params.variant,
      onOpenEditor: handleOpenEditor,
    },
  );
  const collapse = useCollapsedSections(rows);
  const {visibleRows} = collapse;
  const hasVariants = variants.length > 1;
  const hasSections = rows[0]?.type === 'section';
  const isAgreed = Boolean(group.order.agreed_estimate);
  const sectionRows = useMemo(
    () =>
      [
        hasVariants && buildRow('variants'),
        isAgreed && buildRow('agreement'),
        visibleRows.length > LONG_ESTIMATE_ROW_COUNT && buildRow('menu'),
        ...visibleRows,
        buildRow(visibleRows.length > 0 ? 'totals' : 'empty'),
      ].filter(Boolean),
    [hasVariants, isAgreed, visibleRows],
  );

  const rowProps = {isReordering, actions, menus};
  const renderMenuButton = style => (
    <EstimateMenuButton
      isAgreed={isAgreed}
      collapse={collapse}
      actions={actions}
      onReorder={() => setIsReordering(true)}
      style={style}
    />
  );
  const renderersByType = {
    variants: () => (
      <VariantTiles
        variants={variants}
        actions={actions}
        menus={menus}
        onView={handleView}
      />
    ),
    agreement: () => <AgreementNotice group={group} actions={actions} />,
    section: row => (
      <SectionRow
        section={row.section}
        subtotalKopecks={row.subtotalKopecks}
        isCollapsed={collapse.isCollapsed(row.section)}
        onToggle={collapse.toggleSection}
        {...rowProps}
      />
    ),
    line: row => (
      <WorkLineRow
        line={row.line}
        isFirst={row.isFirst}
        isLast={row.isLast}
        {...rowProps}
      />
    ),
    menu: () => renderMenuButton(styles.topMenu),
    totals: () => (
      <Card style={styles.totals}>
        <TotalsBreakdown
          totals={totals}
          discountPercent={group.order.discount_percent}
        />
        {renderMenuButton()}
      </Card>
    ),
    empty: () => (
      <EmptyPlaceholder
        icon={ClipboardList}
        title={t('estimate.empty.title')}
        message={t('estimate.empty.message')}
        action={{
          label: t('estimate.addLines'),
          variant: 'secondary',
          onPress: () => actions.openAddLines(),
        }}>
        <TextButton
          label={t('estimate.section.new')}
          onPress={actions.openNewSection}
        />
      </EmptyPlaceholder>
    ),
  };

  return {
    key: 'workLines',
    label: t('estimate.workLines'),
    count: lineCount,
    rows: sectionRows,
    renderRow: row => renderersByType[row.type](row),
    getCaption: row =>
      hasSections && row.type === 'line'
        ? getSectionLabel(row.section, t)
        : null,
    action: isReordering
      ? {
          label: t('common.done'),
          icon: Check,
          onPress: () => setIsReordering(false),
        }
      : {
          label: t('estimate.line.title'),
          icon: Plus,
          onPress: () => actions.openAddLines(),
        },
  };
};

const styles = StyleSheet.create({
  topMenu: {marginBottom: SPACING.cardGap},
  totals: {gap: SPACING.cardGap},
});

export default useWorkLinesSection;
