import {Button, Group} from '@mantine/core';
import {useWindowEvent} from '@mantine/hooks';
import {usePriceList} from '@smetka/core/hooks/priceList/usePriceList';
import {ClipboardList, Download, FileUp, Percent, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import NoResults from '../../components/NoResults';
import PageHeader from '../../components/PageHeader';
import SearchField from '../../components/SearchField';
import SideColumnLayout from '../../components/SideColumnLayout';
import {useEditor} from '../../hooks/useEditor';
import ChoiceSelect from './ChoiceSelect';
import PriceImportDialog from './PriceImportDialog';
import PriceItemModal from './PriceItemModal';
import PriceRows from './PriceRows';
import RepricingModal from './RepricingModal';
import WorkTypeList from './WorkTypeList';
import classes from './priceList.module.css';

const PriceListToolbar = ({list, onOpenEditor}) => {
  const {t} = useTranslation();
  return (
    <Group gap="xs">
      <SearchField
        flex="3 1 14rem"
        label={t('priceList.search')}
        value={list.query}
        onChange={list.setQuery}
      />
      <ChoiceSelect
        flex="1 1 12rem"
        className={classes.workTypeSelect}
        aria-label={t('priceList.filter')}
        options={list.workTypeOptions}
        value={list.workType}
        onChange={list.setWorkType}
      />
      <Group gap="xs" flex={{base: 1, xs: 'none'}} wrap="nowrap">
        <Button
          variant="default"
          flex="1 0 auto"
          leftSection={<Percent size={18} />}
          onClick={() =>
            onOpenEditor(RepricingModal, {workType: list.workType})
          }>
          {t('priceList.repricing.title')}
        </Button>
        <Button
          variant="default"
          aria-label={t('priceList.export')}
          leftSection={<Download size={18} />}
          onClick={list.exportPriceList}>
          CSV
        </Button>
      </Group>
    </Group>
  );
};

const PriceListPage = () => {
  const {t} = useTranslation();
  const list = usePriceList();
  const [editor, openEditor] = useEditor();
  const createItem = () => openEditor(PriceItemModal, list.newItemParameters);
  const openImport = () => openEditor(PriceImportDialog);

  // A file dragged over the page opens the dialog that takes the drop.
  useWindowEvent('dragenter', event => {
    if (!editor && event.dataTransfer.types.includes('Files')) {
      openImport();
    }
  });

  return (
    <>
      <PageHeader
        title={t('priceList.title')}
        subtitle={t('priceList.itemCount', {count: list.itemCount})}
        actions={
          <>
            <Button
              variant="default"
              leftSection={<FileUp size={18} />}
              onClick={openImport}>
              {t('priceList.import.open')}
            </Button>
            <Button
              color="accent"
              leftSection={<Plus size={18} />}
              onClick={createItem}>
              {t('priceList.item.newTitle')}
            </Button>
          </>
        }
      />
      {list.itemCount > 0 && (
        <PriceListToolbar list={list} onOpenEditor={openEditor} />
      )}
      {list.emptyState === 'noItems' && (
        <Card>
          <EmptyPlaceholder
            icon={ClipboardList}
            title={t('priceList.empty.title')}
            message={t('priceList.empty.message')}
            actionLabel={t('priceList.empty.action')}
            actionIcon={Plus}
            onAction={createItem}
          />
        </Card>
      )}
      {list.itemCount > 0 && (
        <SideColumnLayout side="left">
          <WorkTypeList
            options={list.workTypeOptions}
            value={list.workType}
            onChange={list.setWorkType}
          />
          <Card p={0} style={{overflow: 'clip'}}>
            {list.emptyState === 'noResults' ? (
              <NoResults onReset={list.resetFilters} />
            ) : (
              <PriceRows rows={list.rows} onOpenEditor={openEditor} />
            )}
          </Card>
        </SideColumnLayout>
      )}
      {editor}
    </>
  );
};

export default PriceListPage;
