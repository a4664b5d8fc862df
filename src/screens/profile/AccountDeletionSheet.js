import {useAccountDeletion} from '@smetka/core/hooks/profile/useAccountDeletion';
import {useAccountExport} from '@smetka/core/hooks/profile/useAccountExport';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  CheckboxRow,
  Notice,
  ThemedText,
} from '~components/Common';
import {BottomSheet} from '~components/Layout';

/** A route, because on iOS an overlay would cover the export's share sheet. */
const AccountDeletionSheet = ({navigation}) => {
  const {t} = useTranslation();
  const accountExport = useAccountExport();
  const deletion = useAccountDeletion();

  const footer = (
    <>
      {deletion.errorText && (
        <Notice icon={CircleAlert} tone="danger" text={deletion.errorText} />
      )}
      <CheckboxRow
        label={t('account.deletion.acknowledgement')}
        isChecked={deletion.isAcknowledged}
        onChange={deletion.setIsAcknowledged}
      />
      <ActionButton
        variant="danger"
        label={t('account.deletion.confirm')}
        isDisabled={!deletion.isAcknowledged || accountExport.isExporting}
        isLoading={deletion.isDeleting}
        onPress={deletion.confirmDeletion}
      />
    </>
  );

  return (
    <BottomSheet
      title={t('account.deletion.title')}
      footer={footer}
      onClose={() => navigation.goBack()}>
      <ThemedText color="secondaryText">{deletion.message}</ThemedText>
      <View style={styles.totals}>
        {deletion.totals.map(({label, value}) => (
          <View key={label} style={styles.total}>
            <ThemedText>{label}</ThemedText>
            <ThemedText variant="bodyStrong">{value}</ThemedText>
          </View>
        ))}
      </View>
      {deletion.warning && <Notice icon={Crown} text={deletion.warning} />}
      <ActionButton
        variant="secondary"
        icon={Download}
        label={t('account.export.title')}
        isLoading={accountExport.isExporting}
        onPress={accountExport.exportAccount}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  totals: {gap: 6},
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default AccountDeletionSheet;
