import {useRoomCalculator} from '@smetka/core/hooks/estimate/useRoomCalculator';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Divider,
  IconButton,
  ListRow,
  TextButton,
  ThemedText,
} from '~components/Common';
import {FieldError, LabeledInput} from '~components/Form';
import {BottomSheet} from '~components/Layout';

/** The columns are too narrow for an error, so the first error goes under the row. */
const DimensionRow = ({fields, children}) => (
  <View style={styles.block}>
    <View style={styles.row}>
      {fields.map(({name, label, value, onChange}, index) => (
        <LabeledInput
          key={name}
          label={label}
          value={value}
          onChangeText={onChange}
          inputMode="decimal"
          selectTextOnFocus
          autoFocus={index === 0 && value === ''}
          style={styles.field}
        />
      ))}
      {children}
    </View>
    <FieldError text={fields.find(field => field.errorText)?.errorText} />
  </View>
);

/**
 * Returns the chosen `{qty, unit}` to the line editor as its `roomResult` parameter.
 * It is a route, because Android shows no keyboard for `autoFocus` inside the Modal of an Overlay.
 */
const RoomCalculatorSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const calculator = useRoomCalculator(route.params.orderId);
  const returnResult = ({qty, unit}) =>
    navigation.popTo('WorkLineEdit', {roomResult: {qty, unit}}, {merge: true});

  return (
    <BottomSheet
      title={t('estimate.room.title')}
      onClose={() => navigation.goBack()}>
      <DimensionRow fields={calculator.fields} />
      {calculator.openings.map(({id, fields, removeOpening}) => (
        <DimensionRow key={id} fields={fields}>
          <IconButton
            icon={X}
            label={t('estimate.room.removeOpening')}
            onPress={removeOpening}
            style={styles.removeButton}
          />
        </DimensionRow>
      ))}
      <FieldError text={calculator.openingsErrorText} />
      <TextButton
        icon={Plus}
        label={t('estimate.room.addOpening')}
        onPress={calculator.addOpening}
        style={styles.addButton}
      />
      <View>
        <ThemedText variant="caption" color="secondaryText">
          {t('estimate.room.hint')}
        </ThemedText>
        {calculator.results.map((result, index) => (
          <Fragment key={result.key}>
            {index > 0 && <Divider />}
            <ListRow
              hasChevron
              title={result.label}
              titleColor={result.qty ? 'text' : 'secondaryText'}
              value={result.text}
              disabled={!result.qty}
              onPress={() => returnResult(result)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  block: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 10},
  field: {flex: 1},
  removeButton: {marginBottom: 4},
  addButton: {alignSelf: 'flex-start', marginVertical: -8},
});

export default RoomCalculatorSheet;
