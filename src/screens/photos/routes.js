export default {screens: {}, sheets: {}};
