const OrderLinksCard = () => null;

export default OrderLinksCard;
