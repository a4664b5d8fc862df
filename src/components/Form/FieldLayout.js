import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import FieldError from './FieldError';

/** A label above a control, and its error or hint below. */
const FieldLayout = ({label, hint, errorText, style, children}) => (
  <View style={[styles.field, style]}>
    {label ? (
      <ThemedText variant="caption" color="secondaryText">
        {label}
      </ThemedText>
    ) : null}
    {children}
    <FieldError text={errorText} />
    {hint && !errorText ? (
      <ThemedText variant="caption" color="secondaryText">
        {hint}
      </ThemedText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({field: {gap: 6}});

export default FieldLayout;
