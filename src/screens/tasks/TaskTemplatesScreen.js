import {useTaskTemplates} from '@smetka/core/hooks/tasks/useTaskTemplates';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyPlaceholder, IconButton, SyncNotice} from '~components/Common';
import {Screen, ScreenHeader, ScreenList} from '~components/Layout';
import TaskTemplateCard from './TaskTemplateCard';

const TaskTemplatesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {templates, isEmpty} = useTaskTemplates();
  const openEditor = useCallback(
    templateId => navigation.navigate('TaskTemplateEdit', {templateId}),
    [navigation],
  );
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('tasks.templates.title')}
        actions={
          <IconButton
            icon={Plus}
            variant="accent"
            label={t('tasks.templates.newTitle')}
            onPress={() => openEditor()}
            style={styles.createButton}
          />
        }
      />
      <ScreenList
        data={templates}
        keyExtractor={template => template.id}
        renderItem={({item}) => (
          <TaskTemplateCard template={item} onPress={openEditor} />
        )}
        header={
          <>
            <SyncNotice />
            {isEmpty && (
              <EmptyPlaceholder
                icon={ListChecks}
                title={t('tasks.templates.emptyTitle')}
                message={t('tasks.templates.emptyMessage')}
                action={{
                  label: t('tasks.templates.create'),
                  icon: Plus,
                  onPress: () => openEditor(),
                }}
              />
            )}
          </>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({createButton: {marginRight: 8}});

export default TaskTemplatesScreen;
