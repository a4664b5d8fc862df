// The order's photo grid. The whole card accepts dropped files.
import {Button, Group, Stack, Text} from '@mantine/core';
import {useAddPhotos} from '@smetka/core/hooks/photos/useAddPhotos';
import {usePhotoGrid} from '@smetka/core/hooks/photos/usePhotoGrid';
import {joinDetails} from '@smetka/domain/text';
import {Camera, ImagePlus} from 'lucide-react';
import {useState} from 'react';
import {useDropzone} from 'react-dropzone';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import {PHOTO_MIME_TYPES, createPickedFile} from '../../adapters/pickers';
import PhotoTile from './PhotoTile';
import PhotoViewer from './PhotoViewer';
import classes from './photos.module.css';

const PAGE_SIZE = 60;
const ACCEPTED_TYPES = Object.fromEntries(
  PHOTO_MIME_TYPES.map(type => [type, []]),
);

const PhotosPanel = ({group}) => {
  const {t} = useTranslation();
  const [tag, setTag] = useState(null);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const {photos, ...grid} = usePhotoGrid(group, tag);
  const {tagLabel, addFiles, checkPhotoSlot, reportSkippedFiles} = useAddPhotos(
    group,
    {filterTag: tag},
  );

  const handleDrop = async (files, rejections) => {
    await addFiles(files.map(createPickedFile));
    reportSkippedFiles(
      rejections.map(({file}) => file),
      'image_unsupported',
    );
  };
  const {
    getRootProps,
    getInputProps,
    isDragActive,
    open: openChooser,
  } = useDropzone({
    accept: ACCEPTED_TYPES,
    noClick: true,
    noKeyboard: true,
    onDrop: handleDrop,
  });

  return (
    <Card {...getRootProps()} data-testid="photo-dropzone" pos="relative">
      <input {...getInputProps({'aria-hidden': true})} />
      <Stack gap="sm">
        {grid.hasFilter && (
          <ChipGroup
            label={t('photos.tag')}
            options={grid.filterOptions}
            value={tag}
            onChange={setTag}
          />
        )}
        <Group gap="sm">
          <Button
            variant="default"
            leftSection={<ImagePlus size={18} />}
            onClick={() => checkPhotoSlot() && openChooser()}>
            {t('photos.add.choose')}
          </Button>
          <Text size="sm" c="dimmed" flex="1 1 12rem">
            {t('photos.add.dropHint')}
          </Text>
        </Group>
        {photos.length === 0 ? (
          <EmptyPlaceholder icon={Camera} {...grid.emptyTexts} />
        ) : (
          <>
            <div className={classes.grid}>
              {photos.slice(0, shownCount).map(photo => (
                <PhotoTile
                  key={photo.id}
                  photo={photo}
                  onOpen={setOpenPhotoId}
                />
              ))}
            </div>
            {photos.length > shownCount && (
              <Button
                variant="default"
                onClick={() => setShownCount(shownCount + PAGE_SIZE)}>
                {t('photos.showMore')}
              </Button>
            )}
            <Text size="sm" c="dimmed">
              {joinDetails([grid.visibilityText, grid.limitText])}
            </Text>
          </>
        )}
      </Stack>
      {isDragActive && (
        <div className={classes.dropzone}>
          <EmptyPlaceholder
            icon={ImagePlus}
            title={t('photos.add.drop', {tag: tagLabel})}
          />
        </div>
      )}
      {openPhotoId && (
        <PhotoViewer
          orderId={group.order.id}
          photoId={openPhotoId}
          tag={tag}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Card>
  );
};

export default PhotosPanel;
