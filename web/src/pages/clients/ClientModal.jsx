const ClientModal = () => null;

export default ClientModal;
