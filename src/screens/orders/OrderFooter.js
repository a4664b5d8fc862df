import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButton} from '~components/Common';
import {ScreenFooter} from '~components/Layout';
import useIsNarrow from '~hooks/useIsNarrow';
import CameraButton from '~screens/photos/CameraButton';

/** `action` holds the ActionButton props of the open section's main action. */
const OrderFooter = ({group, action, onPhotoAdded}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const label = t('documents.title');
  return (
    <ScreenFooter isRow>
      <ActionButton
        {...(isNarrow && action ? {icon: FileText} : {label})}
        aria-label={label}
        variant="secondary"
        onPress={() =>
          navigation.navigate('Documents', {orderId: group.order.id})
        }
        style={!action && styles.wide}
      />
      <CameraButton group={group} onAdded={onPhotoAdded} />
      {action && <ActionButton {...action} style={styles.wide} />}
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({wide: {flex: 1}});

export default OrderFooter;
