import VisitEditSheet from './VisitEditSheet';

export default {screens: {}, sheets: {VisitEdit: VisitEditSheet}};
