import {UnstyledButton} from '@mantine/core';
import {useDisclosure, useHotkeys, useOs} from '@mantine/hooks';
import {Search} from 'lucide-react';
import {Suspense, lazy} from 'react';
import {useTranslation} from 'react-i18next';
import classes from './SearchButton.module.css';

const SearchDialog = lazy(() => import('../pages/search/SearchDialog'));

const SearchButton = () => {
  const {t} = useTranslation();
  const isMac = useOs() === 'macos';
  const [isOpen, {open: openSearch, close: closeSearch}] = useDisclosure();
  // The physical key also matches on a Russian layout. The empty list enables the hotkey inside inputs.
  useHotkeys(
    [['mod+K', openSearch, {usePhysicalKeys: true, preventDefault: true}]],
    [],
  );

  return (
    <>
      <UnstyledButton
        className={classes.button}
        aria-label={t('common.search')}
        aria-keyshortcuts="Control+K Meta+K"
        onClick={openSearch}>
        <Search size={16} />
        <span className={classes.label}>
          {t('common.search')}
          <kbd>{isMac ? '⌘ K' : 'Ctrl K'}</kbd>
        </span>
      </UnstyledButton>
      <Suspense>{isOpen && <SearchDialog onClose={closeSearch} />}</Suspense>
    </>
  );
};

export default SearchButton;
