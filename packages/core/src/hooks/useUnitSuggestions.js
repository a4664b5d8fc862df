import {UNITS} from '@smetka/domain/industries/units';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectPriceItemUnits} from '../redux/selectors/priceItemSelectors.js';

const MAX_SUGGESTION_COUNT = 10;
const COMMON_UNITS = [
  UNITS.piece,
  UNITS.squareMetre,
  UNITS.linearMetre,
  UNITS.hour,
];

/** Returns the units of the price list, most frequent first, followed by common ones. */
export function useUnitSuggestions() {
  const {language} = useTranslation().i18n;
  const usedUnits = useSelector(selectPriceItemUnits);
  return [
    ...new Set([...usedUnits, ...COMMON_UNITS.map(unit => unit[language])]),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
