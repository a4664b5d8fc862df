import {ThemedText} from '~components/Common';
import PhotoRow from './PhotoRow';
import PhotoThumbnail from './PhotoThumbnail';

const renderPhoto = ({id, storagePath, caption}) => (
  <>
    <PhotoThumbnail photo={{id, storage_path: storagePath}} />
    <ThemedText variant="caption" color="secondaryText">
      {caption}
    </ThemedText>
  </>
);

/** `photos` are items of a document model's photo block. */
const ReportPhotoRow = ({photos}) => (
  <PhotoRow photos={photos} renderPhoto={renderPhoto} />
);

export default ReportPhotoRow;
