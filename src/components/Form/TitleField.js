import TextField from './TextField';

const replaceLineBreaks = text => text.replace(/[\r\n]+/g, ' ');

/** A name that can be longer than the field is wide. It wraps, and the return key still submits. */
const TitleField = props => (
  <TextField
    multiline
    isAutoHeight
    blurOnSubmit
    enterKeyHint="done"
    formatText={replaceLineBreaks}
    {...props}
  />
);

export default TitleField;
