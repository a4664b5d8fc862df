import {usePreferences} from '@smetka/core/hooks/profile/usePreferences';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, SegmentedControl} from '~components/Common';
import {OverlaySheet} from '~components/Layout';

const PreferencesSheet = ({onClose}) => {
  const {t} = useTranslation();
  const preferences = usePreferences();
  return (
    <OverlaySheet title={t('account.preferences.title')} onClose={onClose}>
      {preferences.map(({name, ...controlProps}) => (
        <View key={name} style={styles.preference}>
          <AppText variant="captionStrong">{controlProps.label}</AppText>
          <SegmentedControl {...controlProps} />
        </View>
      ))}
    </OverlaySheet>
  );
};

const styles = StyleSheet.create({preference: {gap: 8}});

export default PreferencesSheet;
