import {useClientMetrics} from '@smetka/core/hooks/clients/useClientMetrics';
import {StyleSheet, View} from 'react-native';
import {AppText, Card} from '~components/Common';

const ClientMoneyCard = ({clientId}) => {
  const metrics = useClientMetrics(clientId);
  if (metrics.length === 0) {
    return null;
  }
  return (
    <Card testID="client-money" style={styles.card}>
      {metrics.map(({label, value, tone, caption}) => (
        <View key={label} accessible style={styles.metric}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="heading" color={tone}>
            {value}
          </AppText>
          {caption && (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  metric: {flexGrow: 1, gap: 1},
});

export default ClientMoneyCard;
