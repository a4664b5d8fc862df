import {Button, Group} from '@mantine/core';
import {useClientList} from '@smetka/core/hooks/clients/useClientList';
import {Plus, Users} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import FilterSelect from '../../components/FilterSelect';
import ListPlaceholder from '../../components/ListPlaceholder';
import PageHeader from '../../components/PageHeader';
import SearchField from '../../components/SearchField';
import {useEditor} from '../../hooks/useEditor';
import {useListParams} from '../../hooks/useListParams';
import ClientModal from './ClientModal';
import ClientsTable from './ClientsTable';

const ClientsPage = () => {
  const {t} = useTranslation();
  const [editor, openEditor] = useEditor();
  const {filters, changeFilters, searchProps, sort, changeSort} =
    useListParams();
  const list = useClientList(filters, {
    onCreate: () => openEditor(ClientModal),
  });
  return (
    <>
      <PageHeader
        title={t('common.tabs.clients')}
        subtitle={list.usageText}
        actions={
          <Button
            color="accent"
            leftSection={<Plus size={18} />}
            onClick={list.createClient}>
            {t('clients.form.newTitle')}
          </Button>
        }
      />
      <Group gap="0.75rem 1.5rem">
        <ChipGroup
          label={t('clients.list.tabs')}
          options={list.tabOptions}
          value={filters.tab}
          onChange={tab => changeFilters({tab})}
        />
        <Group gap={8} flex="1 1 24rem">
          <SearchField
            label={t('clients.list.search')}
            flex="4 1 14rem"
            {...searchProps}
          />
          {list.tags.length > 0 && (
            <FilterSelect
              label={t('orders.filters.tag')}
              data={list.tags}
              value={filters.tag}
              onChange={tag => changeFilters({tag})}
              flex="1 1 8.5rem"
            />
          )}
        </Group>
      </Group>
      {list.placeholder && (
        <Card>
          <ListPlaceholder
            placeholder={list.placeholder}
            icon={Users}
            onCreate={list.createClient}
            onChangeFilters={changeFilters}
          />
        </Card>
      )}
      {list.clients.length > 0 && (
        <Card isFlush>
          <ClientsTable
            rows={list.clients}
            sort={sort}
            onSortChange={changeSort}
          />
        </Card>
      )}
      {editor}
    </>
  );
};

export default ClientsPage;
