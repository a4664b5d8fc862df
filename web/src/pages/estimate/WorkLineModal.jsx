const WorkLineModal = () => null;

export default WorkLineModal;
