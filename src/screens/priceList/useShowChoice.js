import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import useShowMenu from '~hooks/useShowMenu';

/** Returns `showChoice({label, options, value, onChange})`. Unlike with `chooseOption`, an option's value can be null. */
const useShowChoice = () => {
  const {t} = useTranslation();
  const showMenu = useShowMenu();
  return ({label, options, value, onChange}) => {
    Keyboard.dismiss();
    return showMenu(
      label,
      options.map(({count, ...option}, index) => ({
        description: count && t('priceList.itemCount', {count}),
        ...option,
        value: index,
        isSelected: option.value === value,
        onPress: () => onChange(option.value),
      })),
    );
  };
};

export default useShowChoice;
