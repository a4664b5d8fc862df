import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {IconButton, LogoMark, ThemedText} from '~components/Common';
import {ScreenHeader} from '~components/Layout';

// Below this window height the brand row would push the first visit's buttons off the screen.
const MIN_BRAND_ROW_WINDOW_HEIGHT = 640;

const TodayHeader = ({subtitle, onCreateOrder}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const roundButtons = (
    <>
      <IconButton
        icon={Search}
        variant="headerRound"
        label={t('search.startTitle')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={Settings}
        variant="headerRound"
        label={t('account.title')}
        onPress={() => navigation.navigate('Profile')}
      />
    </>
  );
  const createButton = (
    <IconButton
      icon={Plus}
      variant="accent"
      label={t('orders.form.newTitle')}
      onPress={onCreateOrder}
    />
  );

  if (height < MIN_BRAND_ROW_WINDOW_HEIGHT) {
    return (
      <ScreenHeader
        title={t('common.today')}
        actions={
          <View style={styles.denseActions}>
            {roundButtons}
            {createButton}
          </View>
        }>
        <ThemedText
          variant="caption"
          color="headerSecondaryText"
          style={styles.subtitle}>
          {subtitle}
        </ThemedText>
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader
      title={t('common.today')}
      subtitle={subtitle}
      actions={createButton}
      topContent={
        <View style={styles.brandRow}>
          <LogoMark size={30} />
          <ThemedText variant="metric" color="headerText" style={styles.brand}>
            {t('common.appName')}
          </ThemedText>
          {roundButtons}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  brandRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  brand: {flex: 1},
  denseActions: {flexDirection: 'row', gap: 5},
  subtitle: {marginTop: -10, marginBottom: -4},
});

export default TodayHeader;
