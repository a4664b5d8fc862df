const BusinessDetailsModal = () => null;

export default BusinessDetailsModal;
