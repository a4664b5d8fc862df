import {quantitySchema} from '@smetka/core/forms/fieldSchemas';
import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {joinDetails} from '@smetka/domain/text';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardSegment, IconTile, ThemedText, Touchable} from '~components/Common';
import {FieldError} from '~components/Form';
import QuantityStepper from './QuantityStepper';

/** A price item. The whole row picks it. `qty` is its typed quantity once it is picked. */
const PickerRow = ({
  item,
  qty,
  isInSection,
  isFirst,
  isLast,
  onChangeQuantity,
  onStep,
}) => {
  const {t} = useTranslation();
  const {formatUnitPrice} = useLineFormat();
  const getErrorText = useErrorText();
  const details = joinDetails([
    formatUnitPrice(item),
    isInSection && t('estimate.picker.alreadyAdded'),
  ]);
  const isPicked = qty !== undefined;
  const issue = isPicked && quantitySchema.safeParse(qty).error?.issues[0];
  const texts = (
    <View style={styles.texts}>
      <ThemedText variant="bodyStrong">{item.name}</ThemedText>
      <ThemedText variant="caption" color="secondaryText">
        {details}
      </ThemedText>
      {issue && <FieldError text={getErrorText(issue.message)} />}
    </View>
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {isPicked ? (
        <View style={styles.row}>
          {texts}
          {/* The key keeps a recycled row from carrying the keyboard focus to another item. */}
          <QuantityStepper
            key={item.id}
            name={item.name}
            value={qty}
            hasError={Boolean(issue)}
            onChangeText={text => onChangeQuantity(item, text)}
            onStep={step => onStep(item, step)}
          />
        </View>
      ) : (
        <Touchable
          aria-label={t('estimate.picker.pick', {name: item.name})}
          accessibilityHint={details}
          onPress={() => onStep(item, 1)}
          style={styles.row}>
          {texts}
          <IconTile icon={Plus} tone="neutral" />
        </Touchable>
      )}
    </CardSegment>
  );
};

const styles = StyleSheet.create({
  // On a narrow screen, the stepper moves under the name.
  row: {
    minHeight: 66,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingVertical: 10,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
});

export default memo(PickerRow);
