const VisitModal = () => null;

export default VisitModal;
