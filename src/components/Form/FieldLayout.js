import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';
import FieldError from './FieldError';

/** A label above a control, and its error or hint below. */
const FieldLayout = ({label, hint, errorText, style, children}) => (
  <View style={[styles.field, style]}>
    {label ? (
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    ) : null}
    {children}
    <FieldError text={errorText} />
    {hint && !errorText ? (
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({field: {gap: 6}});

export default FieldLayout;
