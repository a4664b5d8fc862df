// A modal that is mounted only while open. On a narrow screen it is a bottom sheet.
import {Modal} from '@mantine/core';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import classes from './Dialog.module.css';

// Mantine reports Escape to every open modal, so each dialog checks whether it is the last one here.
const openDialogRefs = [];

const Dialog = ({onClose, ...modalProps}) => {
  const {t} = useTranslation();
  const dialogRef = useRef(null);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    openDialogRefs.push(dialogRef);
    const releaseDialog = () => {
      openDialogRefs.splice(openDialogRefs.indexOf(dialogRef), 1);
      if (document.activeElement === document.body) {
        opener.focus({preventScroll: true});
      }
    };
    // Deferred until the event that closed this dialog has passed the dialogs below it.
    return () => setTimeout(releaseDialog);
  }, [opener]);

  const handleClose = () => {
    if (openDialogRefs.at(-1) === dialogRef) {
      onClose();
    }
  };

  return (
    <Modal
      ref={dialogRef}
      opened
      onClose={handleClose}
      size={480}
      padding="lg"
      radius="xl"
      yOffset="8dvh"
      closeButtonProps={{'aria-label': t('common.close'), size: 'lg'}}
      classNames={{inner: classes.inner, content: classes.content}}
      {...modalProps}
    />
  );
};

export default Dialog;
