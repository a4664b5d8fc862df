import SearchScreen from '~screens/search/SearchScreen';

export default {screens: {Search: SearchScreen}};
