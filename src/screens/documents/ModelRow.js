import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';
import useTheme from '~theme/useTheme';

const TEXT_VARIANTS_BY_TYPE = {
  title: 'metric',
  heading: 'heading',
  paragraph: 'body',
  field: 'bodyStrong',
  section: 'bodyStrong',
  line: 'body',
  total: 'heading',
};

const Caption = ({text}) =>
  text ? (
    <AppText variant="caption" color="secondaryText">
      {text}
    </AppText>
  ) : null;

/** One row of a document that is drawn from local records. */
const ModelRow = ({row: {type, label, text, caption, value}}) => {
  const {colors} = useTheme();
  const variant = TEXT_VARIANTS_BY_TYPE[type];
  return (
    <View style={[styles.row, typeStyles[type], {borderColor: colors.border}]}>
      <View style={styles.texts}>
        <Caption text={label} />
        {text ? <AppText variant={variant}>{text}</AppText> : null}
        <Caption text={caption} />
      </View>
      {value ? <AppText variant={variant}>{value}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingVertical: 5,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
});

const typeStyles = StyleSheet.create({
  title: {paddingBottom: 10},
  heading: {paddingTop: 18},
  section: {paddingTop: 18, borderBottomWidth: 1},
  line: {paddingVertical: 8, borderBottomWidth: 1},
  total: {paddingTop: 12},
});

export default memo(ModelRow);
