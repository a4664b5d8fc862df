import {usePhotoDetails} from '@smetka/core/hooks/photos/usePhotoDetails';
import {RADII} from '@smetka/core/tokens';
import Eye from 'lucide-react-native/icons/eye';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemedText, Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';
import PhotoThumbnail from './PhotoThumbnail';
import {STATUS_ICONS} from './statusIcons';

const Badge = ({icon: Icon, text, color, background, style}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
      {Icon && <Icon size={14} color={colors[color]} />}
      {text && (
        <ThemedText
          variant="pill"
          color={color}
          numberOfLines={1}
          style={styles.badgeText}>
          {text}
        </ThemedText>
      )}
    </View>
  );
};

const PhotoTile = ({photo, onPress}) => {
  const {status, tagLabel, accessibleName} = usePhotoDetails(photo);
  return (
    <Touchable
      testID="photo-tile"
      aria-label={accessibleName}
      onPress={() => onPress(photo.id)}>
      <PhotoThumbnail photo={photo}>
        {status && (
          <Badge
            icon={STATUS_ICONS[status.kind]}
            text={status.kind === 'uploading' && `${status.percent}%`}
            color={status.tone}
            background={`${status.tone}Background`}
            style={styles.status}
          />
        )}
        <Badge
          icon={photo.is_client_visible && Eye}
          text={tagLabel}
          color="text"
          background="surface"
          style={styles.tag}
        />
      </PhotoThumbnail>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minHeight: 22,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    borderRadius: RADII.pill,
  },
  badgeText: {flexShrink: 1},
  status: {top: 5, right: 5},
  tag: {bottom: 5, left: 5},
});

export default memo(PhotoTile);
