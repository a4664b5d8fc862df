import ClientEditScreen from './ClientEditScreen';
import ClientScreen from './ClientScreen';

export default {screens: {Client: ClientScreen, ClientEdit: ClientEditScreen}};
