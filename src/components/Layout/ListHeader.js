import Plus from 'lucide-react-native/icons/plus';
import {IconButton} from '~components/Common';
import HeaderSearch from './HeaderSearch';
import ScreenHeader from './ScreenHeader';

/** The header of a tab that lists records: a create button and a search field. `children` follow the field. */
const ListHeader = ({
  title,
  subtitle,
  createLabel,
  onCreate,
  query,
  searchPlaceholder,
  onChangeFilters,
  children,
}) => (
  <ScreenHeader
    title={title}
    subtitle={subtitle}
    actions={
      <IconButton
        icon={Plus}
        variant="accent"
        label={createLabel}
        onPress={onCreate}
      />
    }>
    <HeaderSearch
      value={query}
      placeholder={searchPlaceholder}
      onChangeText={text => onChangeFilters({query: text})}>
      {children}
    </HeaderSearch>
  </ScreenHeader>
);

export default ListHeader;
