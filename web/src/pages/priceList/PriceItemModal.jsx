const PriceItemModal = () => null;

export default PriceItemModal;
