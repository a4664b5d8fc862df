import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ListRow, Notice, StatusBadge, SwitchMark} from '~components/Common';

/** A Pro toggle, followed by what still keeps its feature from working. */
const DeviceToggleRow = ({setting, ...rowProps}) => {
  const {t} = useTranslation();

  return (
    <>
      <ListRow
        {...rowProps}
        role="switch"
        aria-checked={setting.isEnabled}
        onPress={setting.toggleSetting}
        trailing={
          setting.isLocked ? (
            <StatusBadge tone="warning" label={t('plan.pro')} />
          ) : (
            <SwitchMark isOn={setting.isEnabled} />
          )
        }
      />
      {setting.issues.map(issue => (
        <Notice key={issue.text} {...issue} style={styles.issue} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({issue: {marginBottom: 12}});

export default DeviceToggleRow;
