// An order's documents and links, on their own screen and as a section of the order card.
import {listLinkItems} from '@smetka/core/hooks/documents/linkItems';
import {SPACING} from '@smetka/core/tokens';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '~components/Common';
import ActiveLinkCard from './ActiveLinkCard';
import ApprovalCard from './ApprovalCard';
import DocumentList from './DocumentList';
import NewLinkCard from './NewLinkCard';

const OrderDocuments = ({group}) => {
  const {t} = useTranslation();
  const linkItems = listLinkItems(group);
  return (
    <View style={styles.container}>
      {linkItems
        .filter(item => item.hasPendingApproval)
        .map(({key, link}) => (
          <ApprovalCard key={key} group={group} link={link} />
        ))}
      <DocumentList group={group} />
      <SectionTitle title={t('documents.links.title')} />
      {linkItems.map(({key, kind, link}) =>
        link ? (
          <ActiveLinkCard key={key} group={group} link={link} />
        ) : (
          <NewLinkCard key={key} group={group} kind={kind} />
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({container: {gap: SPACING.cardGap}});

export default memo(OrderDocuments);
