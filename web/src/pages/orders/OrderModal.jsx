const OrderModal = () => null;

export default OrderModal;
