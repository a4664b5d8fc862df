import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileUp from 'lucide-react-native/icons/file-up';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '~components/Common';
import {HeaderSearch, ScreenHeader} from '~components/Layout';
import useShowMenu from '~hooks/useShowMenu';
import useShowChoice from './useShowChoice';

/** `list` is the result of usePriceList. */
const PriceListHeader = ({list, onCreate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMenu = useShowMenu();
  const showChoice = useShowChoice();
  const hasItems = list.itemCount > 0;
  const menuItems = [
    {
      value: 'import',
      icon: FileUp,
      label: t('priceList.import.open'),
      description: t('priceList.import.description'),
      onPress: () => navigation.navigate('PriceImport'),
    },
    hasItems && {
      value: 'export',
      icon: Share2,
      label: t('priceList.export'),
      onPress: list.exportPriceList,
    },
    hasItems && {
      value: 'reprice',
      icon: Percent,
      label: t('priceList.repricing.title'),
      description: t('priceList.repricing.description'),
      onPress: () =>
        navigation.navigate('Repricing', {workType: list.workType}),
    },
  ].filter(Boolean);
  const workTypeChoice = {
    label: t('priceList.item.workType'),
    options: list.workTypeOptions,
    value: list.workType,
    onChange: list.setWorkType,
  };

  return (
    <ScreenHeader
      hasBackButton
      title={t('priceList.title')}
      subtitle={t('priceList.itemCount', {count: list.itemCount})}
      actions={
        <>
          <IconButton
            icon={EllipsisVertical}
            variant="header"
            label={t('priceList.actions')}
            onPress={() => showMenu(t('priceList.title'), menuItems)}
          />
          <IconButton
            icon={Plus}
            variant="accent"
            label={t('priceList.item.newTitle')}
            onPress={onCreate}
            style={styles.createButton}
          />
        </>
      }>
      <HeaderSearch
        value={list.query}
        placeholder={t('priceList.search')}
        onChangeText={list.setQuery}>
        <IconButton
          icon={SlidersHorizontal}
          variant="headerSoft"
          label={t('priceList.filter')}
          onPress={() => showChoice(workTypeChoice)}
        />
      </HeaderSearch>
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({createButton: {marginRight: 8}});

export default PriceListHeader;
