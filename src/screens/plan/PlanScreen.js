import {usePlanStatus} from '@smetka/core/hooks/plan/usePlanStatus';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Notice,
  ProgressBar,
  SectionTitle,
  ThemedText,
} from '~components/Common';
import {
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScroll,
} from '~components/Layout';
import useTheme from '~theme/useTheme';
import PlanBadge from './PlanBadge';
import ProOffer from './ProOffer';
import PurchaseButton from './PurchaseButton';

const UsageRow = ({label, value, percent}) => (
  <View style={styles.usage}>
    <View style={styles.row}>
      <ThemedText>{label}</ThemedText>
      <ThemedText variant="bodyStrong">{value}</ThemedText>
    </View>
    {percent !== undefined && (
      <ProgressBar
        label={label}
        percent={percent}
        color={percent < 100 ? 'successFill' : 'accent'}
      />
    )}
  </View>
);

const PlanScreen = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isPro, isEndless, expiryText, usageRows} = usePlanStatus();
  return (
    <Screen>
      <ScreenHeader title={t('plan.title')} hasBackButton />
      <ScreenScroll>
        {expiryText && <Notice icon={Crown} text={expiryText} />}
        <Card style={styles.card}>
          <View style={styles.row}>
            <ThemedText variant="heading" role="heading">
              {t('plan.current')}
            </ThemedText>
            <PlanBadge />
          </View>
          {usageRows.map(row => (
            <UsageRow key={row.label} {...row} />
          ))}
          {!isPro && (
            <ThemedText variant="caption" color="secondaryText">
              {t('plan.usage.hint')}
            </ThemedText>
          )}
        </Card>
        <SectionTitle title={t('plan.offer.title')} />
        <Card style={[styles.offer, {borderColor: colors.accent}]}>
          <ProOffer />
        </Card>
      </ScreenScroll>
      {!isEndless && (
        <ScreenFooter>
          <PurchaseButton />
        </ScreenFooter>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {gap: 14},
  usage: {gap: 6},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  offer: {borderWidth: 1, borderBottomWidth: 6},
});

export default PlanScreen;
