import {Archive, Plus, Search, SearchX} from 'lucide-react';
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
      actionLabel={actionLabel}
      actionIcon={Plus}
      onAction={onCreate}
    />
  ) : (
    <EmptyPlaceholder
      icon={ICONS_BY_KIND[kind]}
      tone="neutral"
      title={title}
      message={message}
      actionLabel={actionLabel}
      onAction={() => onChangeFilters(filterChanges)}
    />
  );

export default ListPlaceholder;
