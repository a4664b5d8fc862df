import TaskEditSheet from './TaskEditSheet';
import TaskTemplateEditScreen from './TaskTemplateEditScreen';
import TaskTemplatesScreen from './TaskTemplatesScreen';

export default {
  screens: {
    TaskTemplateEdit: TaskTemplateEditScreen,
    TaskTemplates: TaskTemplatesScreen,
  },
  sheets: {TaskEdit: TaskEditSheet},
};
