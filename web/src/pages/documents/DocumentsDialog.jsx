import {Stack} from '@mantine/core';
import {listLinkItems} from '@smetka/core/hooks/documents/linkItems';
import {useTranslation} from 'react-i18next';
import {useSearchParams} from 'react-router';
import Dialog from '../../components/Dialog';
import ActiveLinkPanel from './ActiveLinkPanel';
import ApprovalNotice from './ApprovalNotice';
import DocumentList from './DocumentList';
import NewLinkPanel from './NewLinkPanel';
import classes from './documents.module.css';

/** Opens over the page of the order in `group`. */
const DocumentsDialog = ({group, onClose}) => {
  const {t} = useTranslation();
  const [, setSearchParams] = useSearchParams();
  const linkItems = listLinkItems(group);

  const openSection = section => {
    onClose();
    setSearchParams({section}, {replace: true, preventScrollReset: true});
  };

  return (
    <Dialog title={t('documents.title')} size={900} onClose={onClose}>
      <Stack gap="md">
        {linkItems
          .filter(item => item.hasPendingApproval)
          .map(({key, link}) => (
            <ApprovalNotice key={key} group={group} link={link} />
          ))}
        <div className={classes.columns}>
          <DocumentList group={group} onOpenSection={openSection} />
          <Stack gap="md" role="group" aria-label={t('documents.links.title')}>
            {linkItems.map(({key, kind, link}) =>
              link ? (
                <ActiveLinkPanel
                  key={key}
                  group={group}
                  link={link}
                  onOpenSection={openSection}
                />
              ) : (
                <NewLinkPanel
                  key={key}
                  group={group}
                  kind={kind}
                  onOpenSection={openSection}
                />
              ),
            )}
          </Stack>
        </div>
      </Stack>
    </Dialog>
  );
};

export default DocumentsDialog;
