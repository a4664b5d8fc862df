import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {useAdapters} from '../useAdapters.js';
import {useFeedback} from '../useFeedback.js';

/** Returns the number of photos that the document of `kind` omits until they are uploaded. */
export function countOmittedPhotos(kind, group) {
  return kind === 'report'
    ? group.photos.filter(
        photo => photo.is_client_visible && photo.storage_path === null,
      ).length
    : 0;
}

/** Returns `sharePdf(request, pdf)`, which opens the share sheet on a phone and downloads in a browser. */
export function useSharePdf() {
  const {t} = useTranslation();
  const {getState} = useStore();
  const {sharing} = useAdapters();
  const {confirmAction} = useFeedback();

  return async ({orderId, kind}, {path, fileName}) => {
    const photoCount = countOmittedPhotos(
      kind,
      selectOrderGroup(getState(), orderId),
    );
    const isConfirmed =
      photoCount === 0 ||
      (await confirmAction({
        title: t('documents.preview.omittedPhotosQuestion'),
        message: t('documents.preview.omittedPhotos', {photoCount}),
        confirmLabel: t('common.continue'),
      }));
    if (isConfirmed) {
      await sharing.shareFile({path, fileName, mimeType: 'application/pdf'});
    }
  };
}
