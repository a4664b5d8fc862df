import {useFormField} from '@smetka/core/hooks/useFormField';
import {findEqualText, normalizeText} from '@smetka/domain/text';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';
import LabeledInput from './LabeledInput';

const MAX_SUGGESTION_COUNT = 6;

/** A list of tags, with `suggestions` from other records. Text still in the input is saved as a tag too. */
const TagsField = ({name, suggestions}) => {
  const {t} = useTranslation();
  const {value, onChange, errorText} = useFormField(
    useFormContext().control,
    name,
  );
  const [{tags, text}, setState] = useState({tags: value, text: ''});

  const updateField = (nextTags, nextText) => {
    const isNewTag =
      nextText.trim() !== '' && !findEqualText(nextTags, nextText);
    setState({tags: nextTags, text: nextText});
    onChange(
      isNewTag
        ? [...nextTags, findEqualText(suggestions, nextText) ?? nextText.trim()]
        : nextTags,
    );
  };

  const shownSuggestions = suggestions
    .filter(
      tag =>
        !tags.includes(tag) && normalizeText(tag).includes(normalizeText(text)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <LabeledInput
        label={t('common.tags.label')}
        placeholder={t('common.tags.placeholder')}
        value={text}
        errorText={errorText}
        autoCapitalize="none"
        submitBehavior="submit"
        onChangeText={nextText => updateField(tags, nextText)}
        onSubmitEditing={() => updateField(value, '')}
      />
      {tags.length + shownSuggestions.length > 0 && (
        <View style={styles.chips}>
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              icon={X}
              isSelected
              aria-label={t('common.tags.remove', {tag})}
              onPress={() =>
                updateField(
                  tags.filter(other => other !== tag),
                  text,
                )
              }
            />
          ))}
          {shownSuggestions.map(tag => (
            <Chip
              key={tag}
              label={tag}
              icon={Plus}
              aria-label={t('common.tags.add', {tag})}
              onPress={() => updateField([...tags, tag], '')}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 4},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});

export default TagsField;
