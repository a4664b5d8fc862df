import {useAgreement} from '@smetka/core/hooks/estimate/useAgreement';
import {useEditorGroup} from '@smetka/core/hooks/useEditorGroup';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Signature from 'lucide-react-native/icons/signature';
import {Fragment, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionButton,
  Divider,
  ListRow,
  ProGate,
  ThemedText,
} from '~components/Common';
import {BottomSheet} from '~components/Layout';

const renderRow = ({title, description, value}) => (
  <ListRow title={title} subtitle={description} value={value} />
);

const ActionRow = rowProps => (
  <>
    <Divider />
    <ListRow {...rowProps} />
  </>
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
          <ThemedText color="secondaryText">
            {t('estimate.agreement.unchanged')}
          </ThemedText>
        )}
      </View>
      <View>
        {agreement.canOpenChangeOrder && (
          <ActionRow
            icon={Signature}
            title={t('estimate.agreement.markSigned')}
            onPress={agreement.markChangeOrderSigned}
          />
        )}
        <ActionRow
          icon={BadgeCheck}
          title={t('estimate.agreement.agreeAgain')}
          onPress={agreement.agreeAgain}
        />
        <ActionRow
          icon={BadgeX}
          title={t('estimate.agreement.revoke')}
          titleColor="danger"
          onPress={agreement.revokeAgreement}
        />
      </View>
    </BottomSheet>
  );
};

export default AgreementSheet;
