import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconTile, ListCard, ListRow} from '~components/Common';
import useTheme from '~theme/useTheme';
import ChoiceButton from './ChoiceButton';

const formatChoices = choices =>
  choices
    .filter(({value}) => value !== null)
    .map(
      ({options, value}) =>
        options.find(option => option.value === value)?.label,
    )
    .join(' · ');

/** The picked file, with its sheet and columns. `importer` is the result of usePriceImport. */
const ImportFileCard = ({importer: {fileName, status, choices, pickFile}}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isRequested, setIsRequested] = useState(false);
  const isExpanded = isRequested || status === 'unmapped';
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
        title={fileName}
        subtitle={t('priceList.import.otherFile')}
        subtitleColor="warning"
        hasChevron
        onPress={pickFile}
      />
      {choices.length > 0 && (
        <View>
          <ListRow
            title={t('priceList.import.columns')}
            subtitle={isExpanded ? null : formatChoices(choices)}
            subtitleLineCount={2}
            aria-expanded={isExpanded}
            trailing={<Chevron size={18} color={colors.controlBorder} />}
            onPress={() => setIsRequested(!isExpanded)}
          />
          {isExpanded && (
            <View style={styles.choices}>
              {choices.map(choice => (
                <ChoiceButton
                  key={choice.name}
                  choice={choice}
                  placeholder={t('priceList.import.chooseColumn')}
                />
              ))}
            </View>
          )}
        </View>
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({choices: {gap: 10, paddingBottom: 14}});

export default ImportFileCard;
