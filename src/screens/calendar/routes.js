import VisitEditSheet from './VisitEditSheet';

export default {sheets: {VisitEdit: VisitEditSheet}};
