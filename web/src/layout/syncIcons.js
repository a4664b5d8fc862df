import {
  CloudAlert,
  CloudCheck,
  CloudDownload,
  CloudOff,
  CloudUpload,
} from 'lucide-react';

/** The keys are the kinds of useSyncStatus. */
export const SYNC_ICONS_BY_KIND = {
  failed: CloudAlert,
  pending: CloudUpload,
  offline: CloudOff,
  error: CloudAlert,
  downloading: CloudDownload,
  sending: CloudUpload,
  synced: CloudCheck,
};
