import {usePlanStatus} from '@smetka/core/hooks/plan/usePlanStatus';
import {useProOffer} from '@smetka/core/hooks/plan/useProOffer';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider, IconTile, ThemedText} from '~components/Common';
import FeatureList from './FeatureList';

/** The prices and the full feature list of Pro. */
const ProOffer = () => {
  const {t} = useTranslation();
  const {features, prices, purchaseHint} = useProOffer();
  const {isEndless} = usePlanStatus();
  return (
    <View style={styles.offer}>
      <View style={styles.header}>
        <View style={styles.prices}>
          <ThemedText variant="metric">
            {prices.month ?? t('plan.pro')}
          </ThemedText>
          <ThemedText color="secondaryText">
            {prices.year ?? t('plan.upsell.proMessage')}
          </ThemedText>
        </View>
        <IconTile icon={Crown} tone="warning" />
      </View>
      <Divider />
      <FeatureList features={features} />
      {!isEndless && (
        <ThemedText variant="caption" color="secondaryText">
          {purchaseHint}
        </ThemedText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  offer: {gap: 14},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  prices: {flex: 1},
});

export default ProOffer;
