import {usePreferences} from '@smetka/core/hooks/profile/usePreferences';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '~components/Common';
import {FieldLayout} from '~components/Form';
import {OverlaySheet} from '~components/Layout';

const PreferencesSheet = ({onClose}) => {
  const {t} = useTranslation();
  const preferences = usePreferences();
  return (
    <OverlaySheet title={t('account.preferences.title')} onClose={onClose}>
      {preferences.map(({name, ...controlProps}) => (
        <FieldLayout key={name} label={controlProps.label}>
          <SegmentedControl {...controlProps} />
        </FieldLayout>
      ))}
    </OverlaySheet>
  );
};

export default PreferencesSheet;
