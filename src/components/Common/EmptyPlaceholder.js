import {StyleSheet} from 'react-native';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/** An empty, error or locked state: an icon, a sentence and what to do. `action` holds ActionButton props. */
const EmptyPlaceholder = ({
  icon,
  tone = 'warning',
  title,
  message,
  action,
  children,
}) => (
  <Card style={styles.card}>
    <IconTile icon={icon} tone={tone} isLarge />
    <AppText
      variant="heading"
      role="heading"
      align="center"
      style={styles.spaced}>
      {title}
    </AppText>
    {message ? (
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    ) : null}
    {action && <ActionButton {...action} style={styles.spaced} />}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {padding: 24, gap: 6},
  spaced: {marginTop: 8},
});

export default EmptyPlaceholder;
