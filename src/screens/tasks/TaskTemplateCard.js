import {PREVIEW_STEP_COUNT} from '@smetka/core/hooks/tasks/useTaskTemplates';
import {SPACING} from '@smetka/core/tokens';
import Eye from 'lucide-react-native/icons/eye';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, IconLabel, SyncStatusLabel} from '~components/Common';

const TaskTemplateCard = ({template, onPress}) => {
  const {t} = useTranslation();
  const {name, steps} = template;
  const hiddenCount = steps.length - PREVIEW_STEP_COUNT;
  return (
    <Card onPress={() => onPress(template.id)} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="heading" style={styles.text}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('tasks.templates.stepCount', {count: steps.length})}
        </AppText>
      </View>
      <View style={styles.steps}>
        {steps.slice(0, PREVIEW_STEP_COUNT).map((step, index) => (
          <View key={index} style={styles.step}>
            <AppText color="secondaryText" style={styles.number}>
              {index + 1}
            </AppText>
            <AppText numberOfLines={2} style={styles.text}>
              {step}
            </AppText>
          </View>
        ))}
        {hiddenCount > 0 && (
          <AppText color="secondaryText">
            {t('tasks.templates.moreSteps', {hiddenCount})}
          </AppText>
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
