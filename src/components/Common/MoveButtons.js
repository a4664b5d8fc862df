import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from './IconButton';

/** Moves the row `name`. `onMove` receives -1 for up and 1 for down. */
const MoveButtons = ({name, onMove}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ArrowUp}
        variant="soft"
        label={`${t('common.moveUp')}: ${name}`}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        variant="soft"
        label={`${t('common.moveDown')}: ${name}`}
        onPress={() => onMove(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 6}});

export default MoveButtons;
