import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressBar, SummaryLine, ThemedText} from '~components/Common';

const ExpenseCategoriesCard = ({totalText, categories}) => {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <View accessible testID="expenses-total">
        <ThemedText variant="caption" color="secondaryText">
          {t('finances.expenses.total')}
        </ThemedText>
        <ThemedText variant="title">{totalText}</ThemedText>
      </View>
      {categories.map(({key, label, value, fraction}) => (
        <View key={key} style={styles.category}>
          <SummaryLine label={label} value={value} />
          <ProgressBar percent={fraction * 100} label={label} color="accent" />
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 12}, category: {gap: 4}});

export default ExpenseCategoriesCard;
