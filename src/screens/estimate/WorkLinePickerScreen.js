import {getSectionLabel} from '@smetka/core/hooks/estimate/estimateTexts';
import {useWorkLinePicker} from '@smetka/core/hooks/estimate/useWorkLinePicker';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {joinDetails} from '@smetka/domain/text';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  ChipGroup,
  EmptyPlaceholder,
  IconButton,
} from '~components/Common';
import {useLeaveGuard} from '~components/Form';
import {
  HeaderSearch,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenList,
} from '~components/Layout';
import useIsNarrow from '~hooks/useIsNarrow';
import PickerRow from './PickerRow';

const WorkLinePickerScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const picker = useWorkLinePicker({
    ...route.params,
    onSaved: () => navigation.goBack(),
  });
  const {items, quantitiesById, section, variantName} = picker;
  const hasSelection = quantitiesById.size > 0;
  const isNarrow = useIsNarrow();
  const listRef = useRef(null);
  useLeaveGuard(picker.form);

  const handleSearch = query => {
    picker.setQuery(query);
    listRef.current.scrollToOffset({offset: 0, animated: false});
  };

  // With nothing picked, saving the free entry returns straight to the order.
  const handleFreeEntry = () => {
    const params = {...route.params, section, name: picker.query.trim()};
    return hasSelection
      ? navigation.navigate('WorkLineEdit', params)
      : navigation.replace('WorkLineEdit', params);
  };

  const freeEntryLabel = t('estimate.picker.freeEntry');
  const subtitle = joinDetails([
    variantName,
    picker.hasSections && getSectionLabel(section, t),
  ]);
  const placeholderProps = picker.isPriceListEmpty
    ? {icon: ClipboardList, title: t('estimate.picker.emptyTitle')}
    : {
        icon: SearchX,
        tone: 'neutral',
        title: t('estimate.picker.notFoundTitle'),
      };

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('estimate.addLines')}
        subtitle={subtitle || null}>
        <HeaderSearch
          value={picker.query}
          onChangeText={handleSearch}
          placeholder={t('estimate.picker.search')}>
          {picker.hasSections && (
            <IconButton
              icon={FolderOpen}
              variant="headerSoft"
              label={t('estimate.picker.chooseSection')}
              onPress={picker.chooseSection}
            />
          )}
        </HeaderSearch>
      </ScreenHeader>
      <ScreenList
        ref={listRef}
        canRefresh={false}
        header={
          picker.workTypes.length > 0 && (
            <ChipGroup
              options={[
                {value: null, label: t('common.all')},
                ...picker.workTypes.map(value => ({value, label: value})),
              ]}
              value={picker.workType}
              onChange={picker.setWorkType}
            />
          )
        }
        data={items}
        extraData={quantitiesById}
        keyExtractor={item => item.id}
        renderItem={({item, index}) => (
          <PickerRow
            item={item}
            qty={quantitiesById.get(item.id)}
            isInSection={picker.sectionItemIds.has(item.id)}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onChangeQuantity={picker.setQuantity}
            onStep={picker.stepQuantity}
          />
        )}
        ListEmptyComponent={
          <EmptyPlaceholder
            {...placeholderProps}
            message={t('estimate.picker.freeEntryHint')}
            action={{
              label: t('estimate.picker.enterFreely'),
              variant: 'secondary',
              onPress: handleFreeEntry,
            }}
          />
        }
      />
      <ScreenFooter isRow>
        <ActionButton
          variant="secondary"
          {...(isNarrow ? {icon: Pencil} : {label: freeEntryLabel})}
          aria-label={freeEntryLabel}
          onPress={handleFreeEntry}
        />
        <ActionButton
          label={
            hasSelection
              ? `${t('common.add')} · ${formatAmount(picker.totalKopecks)}`
              : t('common.add')
          }
          isDisabled={!hasSelection}
          onPress={picker.addLines}
          style={styles.addButton}
        />
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({addButton: {flex: 1}});

export default WorkLinePickerScreen;
