import {useNavigation, useRoute} from '@react-navigation/native';
import {useAddPhotos} from '@smetka/core/hooks/photos/useAddPhotos';
import Camera from 'lucide-react-native/icons/camera';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '~components/Common';

/** Takes a photo from any section of the order card. */
const CameraButton = ({group, onAdded}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {section, photoTag} = useRoute().params;
  // A filter that is not on screen neither tags the new photo nor hides it.
  const filterTag = section === 'photos' ? photoTag : null;
  const {takePhoto, isAdding} = useAddPhotos(group, {
    filterTag,
    onAdded: () => {
      navigation.setParams({photoTag: filterTag});
      onAdded();
    },
  });
  return (
    <ActionButton
      icon={Camera}
      aria-label={t('photos.add.camera')}
      variant="secondary"
      isLoading={isAdding}
      onPress={takePhoto}
    />
  );
};

export default CameraButton;
