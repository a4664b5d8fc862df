// An order's photos in a large dialog. The arrow keys, Home and End page through them, and Delete removes one.
// Plus and minus zoom, and the arrow keys then pan.
import {Group, Loader, Stack, Switch, Text} from '@mantine/core';
import {getTagOptions} from '@smetka/core/hooks/photos/photoOptions';
import {useFullPhoto} from '@smetka/core/hooks/photos/useFullPhoto';
import {usePhotoActions} from '@smetka/core/hooks/photos/usePhotoActions';
import {usePhotoDetails} from '@smetka/core/hooks/photos/usePhotoDetails';
import {usePhotoViewer} from '@smetka/core/hooks/photos/usePhotoViewer';
import {
  ChevronLeft,
  ChevronRight,
  Download,
  ImageOff,
  Trash,
  ZoomIn,
  ZoomOut,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import ZoomableImage from './ZoomableImage';
import classes from './photos.module.css';
import {STATUS_ICONS} from './statusIcons';
import {useImageZoom} from './useImageZoom';

const FullImage = ({photo, title, zoom}) => {
  const {uri, errorText, handleDecodeError} = useFullPhoto(photo);
  if (uri) {
    return (
      <ZoomableImage
        key={uri}
        src={uri}
        alt={title}
        zoom={zoom}
        onError={handleDecodeError}
      />
    );
  }
  return errorText ? (
    <Stack align="center" gap="xs" px={56} ta="center">
      <ImageOff size={40} />
      {errorText}
    </Stack>
  ) : (
    <Loader color="accent" />
  );
};

const ViewerButton = props => <IconButton size={44} iconSize={20} {...props} />;

const ViewerDialog = ({
  viewer: {photos, photo, index, positionText, openIndex},
  onClose,
}) => {
  const {t} = useTranslation();
  const {status, timeText, title} = usePhotoDetails(photo);
  const {refusalAction, ...actions} = usePhotoActions(photo);
  const lastIndex = photos.length - 1;
  const openPrevious = () => openIndex(index - 1);
  const openNext = () => openIndex(index + 1);
  const zoom = useImageZoom(photo.id);
  const handlersByKey = {
    ArrowLeft: openPrevious,
    ArrowRight: openNext,
    Home: () => openIndex(0),
    End: () => openIndex(lastIndex),
    Delete: actions.requestDelete,
    ...zoom.handlersByKey,
  };
  const handleKeyDown = event => {
    const handleKey = handlersByKey[event.key];
    // These modifiers make browser shortcuts, such as page zoom and Back.
    if (handleKey && !event.ctrlKey && !event.metaKey && !event.altKey) {
      event.preventDefault();
      handleKey();
    }
  };

  return (
    <Dialog
      size={1200}
      yOffset="3dvh"
      title={
        <>
          {positionText}{' '}
          <Text span c="dimmed" ml={6} display="inline-block">
            {timeText}
          </Text>
        </>
      }
      onClose={onClose}
      onKeyDown={handleKeyDown}>
      <Stack gap="sm">
        <div className={classes.stage}>
          <FullImage photo={photo} title={title} zoom={zoom} />
          {/* A disabled or removed button would lose the focus, and the keys would stop working. */}
          <ViewerButton
            icon={ChevronLeft}
            label={t('photos.viewer.previous')}
            aria-disabled={index === 0}
            className={classes.arrow}
            left={8}
            onClick={openPrevious}
          />
          <ViewerButton
            icon={ChevronRight}
            label={t('photos.viewer.next')}
            aria-disabled={index === lastIndex}
            className={classes.arrow}
            right={8}
            onClick={openNext}
          />
          {status && (
            <div className={classes.notice}>
              <Notice
                tone={status.tone}
                icon={STATUS_ICONS[status.kind]}
                action={
                  refusalAction && (
                    <NoticeButton onClick={refusalAction.onPress}>
                      {refusalAction.label}
                    </NoticeButton>
                  )
                }>
                {status.text}
              </Notice>
            </div>
          )}
        </div>
        <Group justify="space-between" gap="sm">
          <ChipGroup
            label={t('photos.tag')}
            options={getTagOptions(t)}
            value={photo.tag}
            onChange={actions.setTag}
          />
          <Switch
            label={t('photos.viewer.showToClient')}
            checked={photo.is_client_visible}
            onChange={actions.toggleVisibility}
          />
          <Group gap="xs">
            <ViewerButton
              icon={zoom.origin ? ZoomOut : ZoomIn}
              label={t(
                zoom.origin ? 'photos.viewer.zoomOut' : 'photos.viewer.zoomIn',
              )}
              onClick={zoom.toggleZoom}
            />
            <ViewerButton
              icon={Download}
              label={t('photos.viewer.download')}
              onClick={actions.sharePhoto}
            />
            <ViewerButton
              icon={Trash}
              label={t('photos.deletion.action')}
              c="danger"
              onClick={actions.requestDelete}
            />
          </Group>
        </Group>
      </Stack>
    </Dialog>
  );
};

const PhotoViewer = ({orderId, photoId, tag, onClose}) => {
  const viewer = usePhotoViewer({orderId, photoId, tag, onClose});
  return viewer.photo ? (
    <ViewerDialog viewer={viewer} onClose={onClose} />
  ) : null;
};

export default PhotoViewer;
