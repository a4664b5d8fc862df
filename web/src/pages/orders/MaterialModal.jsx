const MaterialModal = () => null;

export default MaterialModal;
