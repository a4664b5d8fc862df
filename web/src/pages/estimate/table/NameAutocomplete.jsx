import {Combobox, Group, Text, useCombobox} from '@mantine/core';
import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {
  searchPriceItems,
  selectSortedPriceItems,
} from '@smetka/core/redux/selectors/priceItemSelectors';
import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import classes from './EstimateTable.module.css';

const MAX_SUGGESTION_COUNT = 7;

/** The name of a new line. It handles keys only while it has suggestions; the table gets all others. */
const NameAutocomplete = ({value, errorId, onChangeText, onPick}) => {
  const {t} = useTranslation();
  const {formatUnitPrice} = useLineFormat();
  const listId = useId();
  const combobox = useCombobox();
  const priceItems = useSelector(selectSortedPriceItems);
  const [activeIndex, setActiveIndex] = useState(0);
  const suggestions =
    combobox.dropdownOpened && value.trim()
      ? searchPriceItems(priceItems, value).slice(0, MAX_SUGGESTION_COUNT)
      : [];
  const isOpen = activeIndex < suggestions.length;

  const handleChange = event => {
    onChangeText(event.target.value);
    setActiveIndex(0);
    combobox.openDropdown();
  };

  const handleKeyDown = event => {
    const moveActiveIndex = offset =>
      setActiveIndex(
        (activeIndex + offset + suggestions.length) % suggestions.length,
      );
    const handleKey = {
      ArrowUp: () => moveActiveIndex(-1),
      ArrowDown: () => moveActiveIndex(1),
      Enter: () => onPick(suggestions[activeIndex]),
      Escape: () => combobox.closeDropdown(),
    }[event.key];
    if (isOpen && handleKey && !event.nativeEvent.isComposing) {
      event.preventDefault();
      handleKey();
    }
  };

  return (
    <Combobox
      store={combobox}
      position="bottom-start"
      preventPositionChangeWhenVisible={false}
      shadow="md"
      width="min(34rem, 100vw - 2rem)"
      keepMounted={false}
      onOptionSubmit={index => onPick(suggestions[index])}>
      <Combobox.DropdownTarget>
        <input
          role="combobox"
          aria-label={t('estimate.line.new')}
          aria-autocomplete="list"
          aria-expanded={isOpen}
          aria-controls={isOpen ? listId : undefined}
          aria-activedescendant={isOpen ? listId + activeIndex : undefined}
          aria-invalid={Boolean(errorId)}
          aria-describedby={errorId}
          data-column="name"
          className={classes.input}
          autoComplete="off"
          placeholder={t('estimate.table.entryPlaceholder')}
          value={value}
          onChange={handleChange}
          onKeyDown={handleKeyDown}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.DropdownTarget>
      <Combobox.Dropdown hidden={!isOpen}>
        <Combobox.Options
          id={listId}
          aria-label={t('estimate.table.suggestions')}>
          {suggestions.map((item, index) => (
            <Combobox.Option
              key={item.id}
              id={listId + index}
              value={String(index)}
              aria-selected={index === activeIndex}
              className={classes.suggestion}>
              <Group justify="space-between" gap="0 1rem">
                <Text flex="1 1 10rem" lineClamp={2}>
                  {item.name}
                </Text>
                <Text size="sm" c="dimmed">
                  {formatUnitPrice(item)}
                </Text>
              </Group>
            </Combobox.Option>
          ))}
        </Combobox.Options>
        <Combobox.Footer visibleFrom="sm" fz="xs" c="dimmed">
          {t('estimate.table.suggestionsHint')}
        </Combobox.Footer>
      </Combobox.Dropdown>
    </Combobox>
  );
};

export default NameAutocomplete;
