import {useActiveLink} from '@smetka/core/hooks/documents/useActiveLink';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '~components/Common';
import LinkCard from './LinkCard';

const LinkButton = props => (
  <ActionButton
    isCompact
    variant="secondary"
    style={styles.button}
    {...props}
  />
);

const ActiveLinkCard = ({group, link}) => {
  const {t} = useTranslation();
  const activeLink = useActiveLink(group, link);
  return (
    <LinkCard
      group={group}
      kind={link.kind}
      badge={activeLink.badge}
      description={activeLink.description}>
      <View style={styles.buttons}>
        <LinkButton
          icon={Share2}
          variant="primary"
          label={t('documents.share')}
          onPress={activeLink.shareLink}
        />
        <LinkButton
          icon={Copy}
          label={t('documents.links.copy')}
          onPress={activeLink.copyLink}
        />
        <LinkButton
          icon={ExternalLink}
          label={t('documents.links.open')}
          onPress={activeLink.openLink}
        />
        <LinkButton
          variant="danger"
          label={t('documents.links.revoke')}
          isLoading={activeLink.isRevoking}
          onPress={activeLink.confirmRevocation}
        />
      </View>
    </LinkCard>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, flexBasis: '40%', minWidth: 140},
});

export default ActiveLinkCard;
