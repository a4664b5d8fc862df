// An order's photos at full screen. It is dark in both themes.
import {usePhotoActions} from '@smetka/core/hooks/photos/usePhotoActions';
import {usePhotoDetails} from '@smetka/core/hooks/photos/usePhotoDetails';
import {usePhotoViewer} from '@smetka/core/hooks/photos/usePhotoViewer';
import {COLORS, MIN_TOUCH_SIZE, SPACING} from '@smetka/core/tokens';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {IconButton, Notice} from '~components/Common';
import {Screen, ScreenHeader} from '~components/Layout';
import {ThemeContext} from '~theme/useTheme';
import PhotoControls from './PhotoControls';
import PhotoPager from './PhotoPager';
import {STATUS_ICONS} from './statusIcons';

const {viewerBackground} = COLORS.dark;
const VIEWER_THEME = {
  isDark: true,
  colors: {
    ...COLORS.dark,
    header: viewerBackground,
    background: viewerBackground,
    surface: viewerBackground,
    border: viewerBackground,
  },
};

const ViewerContent = ({viewer, onClose}) => {
  const {t} = useTranslation();
  const {status, timeText, title} = usePhotoDetails(viewer.photo);
  const actions = usePhotoActions(viewer.photo);
  return (
    <>
      <ScreenHeader
        hasBackButton
        isCompact
        title={viewer.positionText}
        subtitle={timeText}
        actions={
          <>
            {actions.isSharing ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={COLORS.dark.headerText}
                style={styles.spinner}
              />
            ) : (
              <IconButton
                icon={Share2}
                variant="header"
                label={t('photos.viewer.share')}
                onPress={actions.sharePhoto}
              />
            )}
            <IconButton
              icon={Trash}
              variant="header"
              label={t('photos.deletion.action')}
              onPress={actions.requestDelete}
            />
          </>
        }
      />
      <View style={styles.stage}>
        {status && (
          <Notice
            icon={STATUS_ICONS[status.kind]}
            tone={status.tone}
            text={status.text}
            actionLabel={actions.refusalAction?.label}
            onPress={actions.refusalAction?.onPress}
            style={[styles.notice, status.kind !== 'failed' && styles.overlay]}
          />
        )}
        <PhotoPager viewer={viewer} label={title} onSwipeDown={onClose} />
      </View>
      <PhotoControls photo={viewer.photo} actions={actions} />
    </>
  );
};

const PhotoViewerScreen = ({navigation, route: {params}}) => {
  const handleClose = () => navigation.goBack();
  const viewer = usePhotoViewer({...params, onClose: handleClose});
  return (
    <ThemeContext value={VIEWER_THEME}>
      <Screen>
        {viewer.photo && (
          <ViewerContent viewer={viewer} onClose={handleClose} />
        )}
      </Screen>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  spinner: {width: MIN_TOUCH_SIZE},
  stage: {flex: 1},
  notice: {marginHorizontal: SPACING.gutter},
  // A temporary status is drawn over the image, so that it does not resize it.
  overlay: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
});

export default PhotoViewerScreen;
