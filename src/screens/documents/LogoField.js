import {useLogoEditor} from '@smetka/core/hooks/documents/useLogoEditor';
import {CONTROL_HEIGHT, RADII} from '@smetka/core/tokens';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {ActionButton} from '~components/Common';
import {FieldLayout} from '~components/Form';
import useTheme from '~theme/useTheme';

const LogoField = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const logo = useLogoEditor();
  return (
    <FieldLayout label={t('documents.logo.title')}>
      <View style={styles.row}>
        {logo.uri && (
          <Image
            accessible
            aria-label={t('documents.logo.title')}
            source={{uri: logo.uri}}
            resizeMode="contain"
            style={[
              styles.image,
              {backgroundColor: colors.headerText, borderColor: colors.border},
            ]}
          />
        )}
        <ActionButton
          variant="secondary"
          icon={logo.hasLogo ? undefined : ImagePlus}
          label={logo.pickLabel}
          isLoading={logo.isUploading}
          onPress={logo.pickLogo}
          style={styles.pickButton}
        />
        {logo.hasLogo && (
          <ActionButton
            variant="danger"
            icon={Trash}
            aria-label={t('documents.logo.remove')}
            isLoading={logo.isDeleting}
            onPress={logo.deleteLogo}
          />
        )}
      </View>
    </FieldLayout>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  image: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  pickButton: {flex: 1},
});

export default LogoField;
