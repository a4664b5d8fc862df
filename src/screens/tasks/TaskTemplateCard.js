import {PREVIEW_STEP_COUNT} from '@smetka/core/hooks/tasks/useTaskTemplates';
import {SPACING} from '@smetka/core/tokens';
import Eye from 'lucide-react-native/icons/eye';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, IconLabel, SyncStatusLabel, ThemedText} from '~components/Common';

const TaskTemplateCard = ({template, onPress}) => {
  const {t} = useTranslation();
  const {name, steps} = template;
  const hiddenCount = steps.length - PREVIEW_STEP_COUNT;
  return (
    <Card onPress={() => onPress(template.id)} style={styles.card}>
      <View style={styles.heading}>
        <ThemedText variant="heading" style={styles.text}>
          {name}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {t('tasks.templates.stepCount', {count: steps.length})}
        </ThemedText>
      </View>
      <View style={styles.steps}>
        {steps.slice(0, PREVIEW_STEP_COUNT).map((step, index) => (
          <View key={index} style={styles.step}>
            <ThemedText color="secondaryText" style={styles.number}>
              {index + 1}
            </ThemedText>
            <ThemedText numberOfLines={2} style={styles.text}>
              {step}
            </ThemedText>
          </View>
        ))}
        {hiddenCount > 0 && (
          <ThemedText color="secondaryText">
            {t('tasks.templates.moreSteps', {hiddenCount})}
          </ThemedText>
        )}
      </View>
      {template.is_client_visible && (
        <IconLabel
          icon={Eye}
          color="info"
          text={t('tasks.visibility.visible')}
        />
      )}
      <SyncStatusLabel record={template} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10, marginBottom: SPACING.cardGap},
  heading: {flexDirection: 'row', alignItems: 'baseline', gap: 12},
  steps: {gap: 4},
  step: {flexDirection: 'row', gap: 6},
  number: {minWidth: 14},
  text: {flex: 1},
});

export default memo(TaskTemplateCard);
