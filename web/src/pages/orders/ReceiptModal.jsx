const ReceiptModal = () => null;

export default ReceiptModal;
