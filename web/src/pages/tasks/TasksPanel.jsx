const TasksPanel = () => null;

export default TasksPanel;
