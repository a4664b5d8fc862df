import {CircleAlert, CloudUpload} from 'lucide-react';

/** The keys are the status kinds of usePhotoDetails. */
export const STATUS_ICONS = {
  failed: CircleAlert,
  uploading: CloudUpload,
  pending: CloudUpload,
};
