// Every step stays in one overlay and none navigates, so a form under it keeps its input.
import {useUpsell} from '@smetka/core/hooks/plan/useUpsell';
import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  IconButton,
  IconTile,
  ThemedText,
} from '~components/Common';
import {BottomSheet, Overlay} from '~components/Layout';
import FeatureList from './FeatureList';
import ProOffer from './ProOffer';
import PurchaseButton from './PurchaseButton';
import SlotReleaseSheet from './SlotReleaseSheet';

const UpsellSheet = ({
  code,
  initialStep = 'summary',
  onSlotReleased,
  onClose,
}) => {
  const {t} = useTranslation();
  const {title, message, benefits, slotTable, releaseLabel} = useUpsell(
    code,
    onClose,
  );
  const [step, setStep] = useState(initialStep);

  const handleReleased = () => {
    onClose();
    return onSlotReleased?.();
  };

  const buttons = (
    <>
      <ActionButton
        variant="accent"
        label={t('common.aboutPro')}
        onPress={() => setStep('offer')}
      />
      <ActionButton
        variant="secondary"
        label={releaseLabel ?? t('common.close')}
        onPress={() => (slotTable ? setStep('release') : onClose())}
      />
    </>
  );

  return (
    <Overlay onClose={onClose}>
      {step === 'summary' && (
        <BottomSheet footer={buttons} onClose={onClose}>
          <View style={styles.icon}>
            <IconTile icon={Crown} tone="warning" isLarge />
            {slotTable && (
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={() => onClose()}
                style={styles.closeButton}
              />
            )}
          </View>
          <View style={styles.texts}>
            <ThemedText variant="title" role="heading" align="center">
              {title}
            </ThemedText>
            <ThemedText color="secondaryText" align="center">
              {message}
            </ThemedText>
          </View>
          <FeatureList features={benefits} />
        </BottomSheet>
      )}
      {step === 'offer' && (
        <BottomSheet
          title={t('plan.offer.title')}
          footer={<PurchaseButton />}
          onClose={onClose}>
          <ProOffer />
        </BottomSheet>
      )}
      {step === 'release' && (
        <SlotReleaseSheet
          table={slotTable}
          onReleased={handleReleased}
          onClose={onClose}
        />
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  icon: {paddingTop: 10},
  closeButton: {position: 'absolute', right: -11},
  texts: {gap: 4},
});

export default UpsellSheet;
