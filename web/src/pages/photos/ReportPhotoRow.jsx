import {SimpleGrid, Text} from '@mantine/core';
import {PHOTO_COLUMN_COUNT} from '@smetka/core/photos/photoRows';
import PhotoThumbnail from './PhotoThumbnail';

/** `photos` are items of a document model's photo block. */
const ReportPhotoRow = ({photos}) => (
  <SimpleGrid cols={PHOTO_COLUMN_COUNT} spacing="xs">
    {photos.map(({id, storagePath, caption}) => (
      <div key={id}>
        <PhotoThumbnail photo={{id, storage_path: storagePath}} />
        <Text size="sm" c="dimmed">
          {caption}
        </Text>
      </div>
    ))}
  </SimpleGrid>
);

export default ReportPhotoRow;
