import {useAgreement} from '@smetka/core/hooks/estimate/useAgreement';
import {SPACING} from '@smetka/core/tokens';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileDiff from 'lucide-react-native/icons/file-diff';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Notice} from '~components/Common';

const AgreementNotice = ({group, actions}) => {
  const {hasChanges, statusText} = useAgreement(group);
  return (
    <Notice
      tone={hasChanges ? 'warning' : 'success'}
      icon={hasChanges ? FileDiff : BadgeCheck}
      text={statusText}
      onPress={() => actions.openEditor('agreement')}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({notice: {marginBottom: SPACING.cardGap}});

export default memo(AgreementNotice);
