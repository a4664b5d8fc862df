import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import EmptyPlaceholder from './EmptyPlaceholder';

const ICONS_BY_KIND = {
  otherTab: Search,
  noResults: SearchX,
  noArchived: Archive,
};

/** Renders the `placeholder` of useArchiveTabs. `icon` stands for the list's records. */
const ListPlaceholder = ({
  placeholder: {kind, title, message, actionLabel, filterChanges},
  icon,
  onCreate,
  onChangeFilters,
}) =>
  kind === 'noActive' ? (
    <EmptyPlaceholder
      icon={icon}
      title={title}
      message={message}
      action={{label: actionLabel, icon: Plus, onPress: onCreate}}
    />
  ) : (
    <EmptyPlaceholder
      icon={ICONS_BY_KIND[kind]}
      tone="neutral"
      title={title}
      message={message}
      action={
        filterChanges && {
          label: actionLabel,
          variant: 'secondary',
          onPress: () => onChangeFilters(filterChanges),
        }
      }
    />
  );

export default ListPlaceholder;
