// Ctrl+K: searches orders, clients, price items and pages by keyboard.
import {Group, Kbd, Text} from '@mantine/core';
import {Ellipsis, SearchX} from 'lucide-react';
import {useId, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import Dialog from '../../components/Dialog';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import SearchField from '../../components/SearchField';
import SearchOption from './SearchOption';
import classes from './search.module.css';
import {useSearchSections} from './useSearchSections';

const INITIAL_RESULT_LIMIT = 5;
const RESULT_LIMIT_STEP = 25;
const INDEX_STEPS_BY_KEY = {ArrowDown: 1, ArrowUp: -1};
const KEY_HINTS = [
  ['↑ ↓', 'search.keys.move'],
  ['Enter', 'search.keys.open'],
  ['Esc', 'search.keys.close'],
];

const SearchPanel = callbacks => {
  const {t} = useTranslation();
  const listId = useId();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [chosenIndex, setChosenIndex] = useState(0);
  const [limitsByKey, setLimitsByKey] = useState({});

  const listResults = ({key, items, describeItem}) => {
    const limit = limitsByKey[key] ?? INITIAL_RESULT_LIMIT;
    const moreResult = {
      id: key,
      icon: Ellipsis,
      title: t('search.moreResults', {count: items.length - limit}),
      onSelect: () =>
        setLimitsByKey({...limitsByKey, [key]: limit + RESULT_LIMIT_STEP}),
    };
    return items
      .slice(0, limit)
      .map(describeItem)
      .concat(items.length > limit ? moreResult : []);
  };
  const sections = useSearchSections(query, callbacks).map(section => ({
    ...section,
    results: listResults(section),
  }));
  const results = sections.flatMap(section => section.results);
  const activeIndex = Math.min(chosenIndex, results.length - 1);
  const activeResult = results[activeIndex];
  const getOptionId = result => `${listId}${result.id}`;

  const handleQueryChange = text => {
    setQuery(text);
    setChosenIndex(0);
    setLimitsByKey({});
    listRef.current?.scrollTo({top: 0});
  };
  const handleKeyDown = event => {
    if (!activeResult || event.nativeEvent.isComposing) {
      return;
    }
    if (event.key === 'Enter') {
      event.preventDefault();
      activeResult.onSelect();
    } else if (event.key in INDEX_STEPS_BY_KEY) {
      event.preventDefault();
      const index =
        (activeIndex + INDEX_STEPS_BY_KEY[event.key] + results.length) %
        results.length;
      setChosenIndex(index);
      document
        .getElementById(getOptionId(results[index]))
        .scrollIntoView({block: 'nearest'});
    }
  };

  return (
    <>
      <SearchField
        data-autofocus
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={Boolean(activeResult)}
        aria-controls={activeResult && listId}
        aria-activedescendant={activeResult && getOptionId(activeResult)}
        label={t('search.webPlaceholder')}
        value={query}
        onChange={handleQueryChange}
        onKeyDown={handleKeyDown}
      />
      {activeResult ? (
        <div
          ref={listRef}
          id={listId}
          role="listbox"
          aria-label={t('search.results')}
          className={classes.results}>
          {sections.map(section => (
            <div key={section.key} role="group" aria-label={section.title}>
              <Text
                aria-hidden
                size="sm"
                fw={600}
                c="dimmed"
                px={12}
                pt={10}
                pb={4}>
                {section.title}
              </Text>
              {section.results.map(result => (
                <SearchOption
                  key={result.id}
                  id={getOptionId(result)}
                  result={result}
                  isActive={result === activeResult}
                  onMouseMove={() => setChosenIndex(results.indexOf(result))}
                />
              ))}
            </div>
          ))}
        </div>
      ) : (
        <div role="status" className={classes.results}>
          <EmptyPlaceholder
            icon={SearchX}
            tone="neutral"
            title={t('common.noResults.title')}
            message={t('search.hint')}
          />
        </div>
      )}
      <Group gap="lg" mt="sm" visibleFrom="xs">
        {KEY_HINTS.map(([keyName, textKey]) => (
          <Text key={keyName} size="sm" c="dimmed">
            <Kbd size="xs">{keyName}</Kbd> {t(textKey)}
          </Text>
        ))}
      </Group>
    </>
  );
};

/** An editor that a result opens replaces the dialog. */
const SearchDialog = ({onClose}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const [editor, setEditor] = useState(null);

  const handleNavigate = path => {
    onClose();
    navigate(path);
  };
  const openEditor = (Modal, props) =>
    setEditor(<Modal {...props} onClose={onClose} />);

  return (
    editor ?? (
      <Dialog title={t('common.search')} size={620} onClose={onClose}>
        <SearchPanel onNavigate={handleNavigate} onOpenEditor={openEditor} />
      </Dialog>
    )
  );
};

export default SearchDialog;
