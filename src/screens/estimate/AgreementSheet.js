import {useAgreement} from '@smetka/core/hooks/estimate/useAgreement';
import {useEditorGroup} from '@smetka/core/hooks/useEditorGroup';
import {Fragment, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  AppText,
  Divider,
  ListRow,
  ProGate,
  TextButton,
} from '~components/Common';
import {BottomSheet} from '~components/Layout';

const renderRow = ({title, description, value}) => (
  <ListRow title={title} subtitle={description} value={value} />
);

/** The agreed estimate and, for Pro, what changed since. */
const AgreementSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const agreement = useAgreement(useEditorGroup(orderId));
  const isRevoked = agreement === null;

  useEffect(() => {
    if (isRevoked) {
      navigation.goBack();
    }
  }, [isRevoked, navigation]);

  if (isRevoked) {
    return null;
  }
  return (
    <BottomSheet
      title={t('estimate.agreement.title')}
      onClose={() => navigation.goBack()}
      footer={
        agreement.canOpenChangeOrder && (
          <ActionButton
            label={t('estimate.agreement.changeOrder')}
            onPress={() =>
              navigation.replace('DocumentPreview', {
                request: {orderId, kind: 'change_order'},
              })
            }
          />
        )
      }>
      <View>
        {renderRow(agreement.agreedRow)}
        {agreement.hasChanges ? (
          <ProGate
            title={t('estimate.agreement.changed')}
            message={t('estimate.agreement.proMessage')}>
            {[...agreement.getChangeRows(), agreement.currentRow].map(row => (
              <Fragment key={row.key}>
                <Divider />
                {renderRow(row)}
              </Fragment>
            ))}
          </ProGate>
        ) : (
          <AppText color="secondaryText">
            {t('estimate.agreement.unchanged')}
          </AppText>
        )}
      </View>
      <View style={styles.links}>
        {agreement.canOpenChangeOrder && (
          <TextButton
            label={t('estimate.agreement.markSigned')}
            onPress={agreement.markChangeOrderSigned}
          />
        )}
        <TextButton
          label={t('estimate.agreement.agreeAgain')}
          onPress={agreement.agreeAgain}
        />
        <TextButton
          color="danger"
          label={t('estimate.agreement.revoke')}
          onPress={agreement.revokeAgreement}
        />
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    marginTop: -8,
  },
});

export default AgreementSheet;
