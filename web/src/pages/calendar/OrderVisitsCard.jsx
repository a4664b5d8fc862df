const OrderVisitsCard = () => null;

export default OrderVisitsCard;
