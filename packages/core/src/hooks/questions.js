// Arguments of `confirmAction` that several features share.

/** Asks before input is discarded. */
export const getLeaveQuestion = t => ({
  title: t('common.leaveForm.title'),
  message: t('common.leaveForm.message'),
  confirmLabel: t('common.leaveForm.confirm'),
  cancelLabel: t('common.leaveForm.cancel'),
  isDestructive: true,
});

export const getDeleteQuestion = (t, {title, message}) => ({
  title,
  message,
  confirmLabel: t('common.delete'),
  isDestructive: true,
});
