import {Button} from '@mantine/core';

/** The `action` of a Notice. */
const NoticeButton = props => <Button variant="default" size="xs" {...props} />;

export default NoticeButton;
