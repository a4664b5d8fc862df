import {getTagOptions} from '@smetka/core/hooks/photos/photoOptions';
import {useTranslation} from 'react-i18next';
import {ListRow, SegmentedControl, SwitchMark} from '~components/Common';
import {ScreenFooter} from '~components/Layout';

/** The viewer's footer. `actions` is the result of usePhotoActions. */
const PhotoControls = ({photo, actions}) => {
  const {t} = useTranslation();
  return (
    <ScreenFooter>
      <ListRow
        isCompact
        role="switch"
        aria-checked={photo.is_client_visible}
        title={t('photos.viewer.showToClient')}
        subtitle={t('photos.viewer.showToClientHint')}
        trailing={<SwitchMark isOn={photo.is_client_visible} />}
        onPress={actions.toggleVisibility}
      />
      <SegmentedControl
        label={t('photos.tag')}
        options={getTagOptions(t)}
        value={photo.tag}
        onChange={actions.setTag}
      />
    </ScreenFooter>
  );
};

export default PhotoControls;
