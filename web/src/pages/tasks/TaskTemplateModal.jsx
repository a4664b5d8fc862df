const TaskTemplateModal = () => null;

export default TaskTemplateModal;
