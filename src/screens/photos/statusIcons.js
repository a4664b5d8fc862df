import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

/** The keys are the status kinds of usePhotoDetails. */
export const STATUS_ICONS = {
  failed: CircleAlert,
  uploading: CloudUpload,
  pending: CloudUpload,
};
