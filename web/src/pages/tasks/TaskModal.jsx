const TaskModal = () => null;

export default TaskModal;
