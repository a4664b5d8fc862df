import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';

const LAYOUTS_BY_TYPE = {
  title: {variant: 'metric', paddingBottom: 10},
  heading: {variant: 'heading', paddingTop: 18},
  paragraph: {variant: 'body'},
  field: {variant: 'bodyStrong'},
  section: {variant: 'bodyStrong', paddingTop: 18, borderBottomWidth: 1},
  line: {variant: 'body', paddingVertical: 8, borderBottomWidth: 1},
  total: {variant: 'heading', paddingTop: 12},
};

const Caption = ({text}) =>
  text ? (
    <ThemedText variant="caption" color="secondaryText">
      {text}
    </ThemedText>
  ) : null;

/** One row of a document that is drawn from local records. */
const ModelRow = ({row: {type, label, text, caption, value}}) => {
  const {colors} = useTheme();
  const {variant, ...layout} = LAYOUTS_BY_TYPE[type];
  return (
    <View style={[styles.row, layout, {borderColor: colors.border}]}>
      <View style={[styles.texts, Boolean(text) && styles.wideTexts]}>
        <Caption text={label} />
        {text ? <ThemedText variant={variant}>{text}</ThemedText> : null}
        <Caption text={caption} />
      </View>
      {value ? (
        <ThemedText variant={variant} style={styles.value}>
          {value}
        </ThemedText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingVertical: 5,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  wideTexts: {flexBasis: 130},
  value: {flexShrink: 1},
});

export default memo(ModelRow);
