import {getSectionNames} from '@smetka/domain/estimateLayout';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns functions that list a menu's current items as `{value, label, onPress, isDestructive?}`. */
export function useEstimateMenus(actions) {
  const {t} = useTranslation();

  return useMemo(() => {
    const buildItem = (value, label, onPress) => ({
      value,
      label,
      onPress,
      isDestructive: value === 'delete',
    });
    const buildMoveItems = (keys, key, moveItem) => [
      key !== keys[0] &&
        buildItem('moveUp', t('common.moveUp'), () => moveItem(key, -1)),
      key !== keys[keys.length - 1] &&
        buildItem('moveDown', t('common.moveDown'), () => moveItem(key, 1)),
    ];
    const openName = (operation, section) =>
      actions.openEditor('name', {operation, section});

    return {
      getLineItems: line =>
        [
          buildItem('edit', t('estimate.line.open'), () =>
            actions.openEditor('line', {workLineId: line.id}),
          ),
          ...buildMoveItems(
            actions.getLines().map(({id}) => id),
            line.id,
            actions.moveLine,
          ),
          buildItem('copy', t('estimate.copy'), () => actions.copyLine(line)),
          !line.price_item_id &&
            buildItem(
              'saveToPriceList',
              t('estimate.line.saveToPriceList'),
              () => actions.saveToPriceList(line),
            ),
          buildItem('delete', t('common.delete'), () =>
            actions.deleteLine(line),
          ),
        ].filter(Boolean),

      getSectionItems: section =>
        [
          buildItem('add', t('estimate.addLines'), () =>
            actions.openAddLines(section),
          ),
          buildItem('edit', t('estimate.rename'), () =>
            openName('renameSection', section),
          ),
          ...buildMoveItems(
            getSectionNames(actions.getLines()),
            section,
            actions.moveSection,
          ),
          buildItem(
            'copy',
            t('estimate.copy'),
            () =>
              actions.checkCanAddLines() && openName('copySection', section),
          ),
          buildItem('delete', t('common.delete'), () =>
            actions.deleteSection(section),
          ),
        ].filter(Boolean),

      getVariantItems: () =>
        [
          actions.variant !== actions.getGroup().order.selected_variant &&
            buildItem(
              'select',
              t('estimate.variant.select'),
              actions.selectVariant,
            ),
          buildItem('edit', t('estimate.rename'), () =>
            openName('renameVariant'),
          ),
          buildItem('copy', t('estimate.copy'), () =>
            actions.openNewVariant('copyVariant'),
          ),
          buildItem('add', t('estimate.variant.addEmpty'), () =>
            actions.openNewVariant('addVariant'),
          ),
          buildItem('delete', t('common.delete'), actions.deleteVariant),
        ].filter(Boolean),
    };
  }, [actions, t]);
}
