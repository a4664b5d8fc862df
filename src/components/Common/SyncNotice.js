import {useNavigation} from '@react-navigation/native';
import {useSyncStatus} from '@smetka/core/hooks/useSyncStatus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {StyleSheet} from 'react-native';
import Card from './Card';
import Notice from './Notice';
import ProgressBar from './ProgressBar';
import ThemedText from './ThemedText';

const ICONS_BY_KIND = {
  failed: CircleAlert,
  pending: CloudUpload,
  offline: CloudOff,
  error: CloudOff,
};

/** The first download's progress, or a notice that opens the sync screen. Renders nothing while `kind` is `sending` or `synced`. */
const SyncNotice = () => {
  const navigation = useNavigation();
  const {kind, tone, text, progress} = useSyncStatus();
  if (kind === 'downloading') {
    return (
      <Card testID="download-progress" style={styles.download}>
        <ThemedText variant="bodyStrong">{text}</ThemedText>
        <ProgressBar percent={progress * 100} label={text} />
      </Card>
    );
  }
  return ICONS_BY_KIND[kind] ? (
    <Notice
      icon={ICONS_BY_KIND[kind]}
      tone={tone}
      text={text}
      onPress={() => navigation.navigate('Sync')}
    />
  ) : null;
};

const styles = StyleSheet.create({download: {gap: 10}});

export default SyncNotice;
