import {SPACING} from '@smetka/core/tokens';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyPlaceholder} from '~components/Common';
import {Screen} from '~components/Layout';

const FailureLayout = props => (
  <Screen>
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyPlaceholder icon={TriangleAlert} {...props} />
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter},
});

export default FailureLayout;
