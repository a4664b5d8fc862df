import {usePriceList} from '@smetka/core/hooks/priceList/usePriceList';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  EmptyPlaceholder,
  NoResultsPlaceholder,
  SyncNotice,
  TextButton,
} from '~components/Common';
import {Screen, ScreenList} from '~components/Layout';
import PriceItemRow from './PriceItemRow';
import PriceListHeader from './PriceListHeader';
import WorkTypeRow from './WorkTypeRow';

const PriceListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const list = usePriceList();
  const {query, workType, emptyState} = list;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, workType]);

  const createItem = () =>
    navigation.navigate('PriceItemEdit', list.newItemParameters);
  const openItem = useCallback(
    priceItemId => navigation.navigate('PriceItemEdit', {priceItemId}),
    [navigation],
  );
  const renderRow = ({item: row}) =>
    row.type === 'item' ? (
      <PriceItemRow
        item={row.item}
        isFirst={row.isFirst}
        isLast={row.isLast}
        onPress={openItem}
      />
    ) : (
      <WorkTypeRow workType={row.workType} count={row.count} />
    );

  return (
    <Screen>
      <PriceListHeader list={list} onCreate={createItem} />
      <ScreenList
        ref={listRef}
        data={list.rows}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        renderItem={renderRow}
        header={
          <>
            <SyncNotice />
            {workType !== null && (
              <Chip
                isSelected
                icon={X}
                label={workType || t('priceList.noWorkType')}
                aria-label={t('priceList.clearFilter')}
                onPress={() => list.setWorkType(null)}
                style={styles.filter}
              />
            )}
            {emptyState === 'noResults' && (
              <NoResultsPlaceholder onReset={list.resetFilters} />
            )}
            {emptyState === 'noItems' && (
              <EmptyPlaceholder
                icon={ClipboardList}
                title={t('priceList.empty.title')}
                message={t('priceList.empty.message')}
                action={{
                  label: t('priceList.empty.action'),
                  icon: Plus,
                  onPress: createItem,
                }}>
                <TextButton
                  label={t('priceList.import.open')}
                  onPress={() => navigation.navigate('PriceImport')}
                />
              </EmptyPlaceholder>
            )}
          </>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({filter: {alignSelf: 'flex-start'}});

export default PriceListScreen;
