import {Center} from '@mantine/core';
import CrashPlaceholder from '../../components/CrashPlaceholder';

const CrashPage = () => (
  <Center component="main" mih="100dvh">
    <CrashPlaceholder />
  </Center>
);

export default CrashPage;
