import {StyleSheet, View} from 'react-native';
import useIsNarrow from '~hooks/useIsNarrow';
import ActionButton from './ActionButton';
import Card from './Card';
import IconTile from './IconTile';
import ThemedText from './ThemedText';

/** An empty, error or locked state: an icon, a sentence and what to do. `action` holds ActionButton props. */
const EmptyPlaceholder = ({
  icon,
  tone = 'warning',
  title,
  message,
  action,
  children,
}) => {
  const isNarrow = useIsNarrow();
  return (
    <Card style={[styles.card, !isNarrow && styles.wide]}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} isLarge={!isNarrow} />
      </View>
      <ThemedText
        variant="heading"
        role="heading"
        align="center"
        style={styles.spaced}>
        {title}
      </ThemedText>
      {message ? (
        <ThemedText color="secondaryText" align="center">
          {message}
        </ThemedText>
      ) : null}
      {action && (
        <ActionButton
          {...action}
          icon={isNarrow ? undefined : action.icon}
          style={styles.spaced}
        />
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 6},
  wide: {padding: 24},
  icon: {alignItems: 'center'},
  spaced: {marginTop: 8},
});

export default EmptyPlaceholder;
