import {RADII} from '@smetka/core/tokens';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActionButton, ThemedText} from '~components/Common';
import {Overlay} from '~components/Layout';
import useTheme from '~theme/useTheme';

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.backdrop, {backgroundColor: colors.backdrop}]}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={[
            styles.dialog,
            {backgroundColor: colors.surface, borderColor: colors.border},
          ]}>
          <ScrollView bounces={false} contentContainerStyle={styles.texts}>
            <ThemedText variant="heading" role="heading">
              {title}
            </ThemedText>
            {message ? (
              <ThemedText color="secondaryText">{message}</ThemedText>
            ) : null}
          </ScrollView>
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
          <ActionButton
            label={cancelLabel ?? t('common.cancel')}
            variant={isDestructive ? 'primary' : 'secondary'}
            onPress={() => onClose(false)}
          />
        </View>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    gap: 10,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  texts: {gap: 6, paddingBottom: 8},
});

export default ConfirmDialog;
