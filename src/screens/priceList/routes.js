import PriceImportScreen from './PriceImportScreen';
import PriceItemEditSheet from './PriceItemEditSheet';
import PriceListScreen from './PriceListScreen';
import RepricingSheet from './RepricingSheet';

export default {
  screens: {PriceImport: PriceImportScreen, PriceList: PriceListScreen},
  sheets: {PriceItemEdit: PriceItemEditSheet, Repricing: RepricingSheet},
};
