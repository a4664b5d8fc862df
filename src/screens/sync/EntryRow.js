import {ListRow, ThemedText} from '~components/Common';

/** `description` is the result of useEntryDescription. */
const EntryRow = ({description, detailLineCount, children}) => (
  <ListRow
    title={description.title}
    subtitle={description.subtitle}
    value={description.amount}>
    {description.details ? (
      <ThemedText
        variant="caption"
        color="secondaryText"
        selectable
        numberOfLines={detailLineCount}>
        {description.details}
      </ThemedText>
    ) : null}
    {children}
  </ListRow>
);

export default EntryRow;
