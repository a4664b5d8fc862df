import {useClientMetrics} from '@smetka/core/hooks/clients/useClientMetrics';
import {StyleSheet, View} from 'react-native';
import {Card, ThemedText} from '~components/Common';

const ClientMoneyCard = ({clientId}) => {
  const metrics = useClientMetrics(clientId);
  if (metrics.length === 0) {
    return null;
  }
  return (
    <Card testID="client-money" style={styles.card}>
      {metrics.map(({label, value, tone, caption}) => (
        <View key={label} accessible style={styles.metric}>
          <ThemedText variant="caption" color="secondaryText">
            {label}
          </ThemedText>
          <ThemedText variant="heading" color={tone}>
            {value}
          </ThemedText>
          {caption && (
            <ThemedText variant="caption" color="secondaryText">
              {caption}
            </ThemedText>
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
