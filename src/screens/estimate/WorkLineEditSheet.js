import {useWorkLineForm} from '@smetka/core/hooks/estimate/useWorkLineForm';
import {useFormat} from '@smetka/core/hooks/useFormat';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Ruler from 'lucide-react-native/icons/ruler';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SummaryLine, SyncStatusLabel, TextButton} from '~components/Common';
import {
  AmountField,
  CheckboxField,
  ChoiceField,
  DecimalField,
  FieldRow,
  FormSheet,
  SuggestionChips,
  TextField,
  TitleField,
} from '~components/Form';

const WorkLineEditSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const editor = useWorkLineForm({
    ...route.params,
    onClose: () => navigation.goBack(),
  });
  const {form, line, sectionSuggestions, variantOptions} = editor;
  const [isSectionRequested, setIsSectionRequested] = useState(false);
  const hasSectionField =
    isSectionRequested ||
    sectionSuggestions.length > 0 ||
    Boolean(route.params.section);

  const {orderId, roomResult} = route.params;
  const applyRoomResult = useEffectEvent(editor.applyRoomResult);

  useEffect(() => {
    if (roomResult) {
      applyRoomResult(roomResult);
    }
  }, [roomResult]);

  const handleOpenCalculator = () => {
    Keyboard.dismiss();
    navigation.navigate('RoomCalculator', {orderId});
  };

  return (
    <FormSheet
      form={form}
      title={form.isNew ? t('estimate.line.new') : t('estimate.line.title')}
      summary={
        <SummaryLine
          variant="body"
          label={t('estimate.line.amount')}
          value={formatAmount(editor.amountKopecks)}
        />
      }
      onDelete={editor.deleteLine}>
      {line?.failed_entry && <SyncStatusLabel record={line} />}
      <TitleField
        name="name"
        nextName="unit"
        label={t('estimate.line.name')}
        autoFocus={form.isNew}
      />
      <View style={styles.unitRow}>
        <TextField
          name="unit"
          nextName="qty"
          label={t('estimate.line.unit')}
          autoCapitalize="none"
          style={styles.unitField}
        />
        <View style={styles.unitChips}>
          <SuggestionChips name="unit" suggestions={editor.unitSuggestions} />
        </View>
      </View>
      <FieldRow>
        <DecimalField
          name="qty"
          nextName="price_kopecks"
          label={t('estimate.line.quantity')}
        />
        <AmountField name="price_kopecks" label={t('estimate.line.price')} />
      </FieldRow>
      <View style={styles.links}>
        {editor.hasRoomCalculator && (
          <TextButton
            icon={Ruler}
            label={t('estimate.room.open')}
            onPress={handleOpenCalculator}
          />
        )}
        {!hasSectionField && (
          <TextButton
            icon={FolderPlus}
            label={t('estimate.section.label')}
            onPress={() => setIsSectionRequested(true)}
          />
        )}
      </View>
      {hasSectionField && (
        <TextField
          name="section"
          label={t('estimate.section.label')}
          placeholder={t('estimate.section.placeholder')}
          autoFocus={isSectionRequested}
        />
      )}
      {sectionSuggestions.length > 0 && (
        <SuggestionChips name="section" suggestions={sectionSuggestions} />
      )}
      {variantOptions.length > 1 && (
        <ChoiceField
          name="variant"
          label={t('estimate.variant.label')}
          options={variantOptions}
        />
      )}
      {editor.canSaveToPriceList && (
        <CheckboxField
          name="shouldSaveToPriceList"
          label={t('estimate.line.saveToPriceList')}
        />
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  unitRow: {flexDirection: 'row', alignItems: 'flex-end', gap: 10},
  unitField: {width: 96},
  unitChips: {flex: 1, paddingBottom: 7},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    marginVertical: -8,
  },
});

export default WorkLineEditSheet;
