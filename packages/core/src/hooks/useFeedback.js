import {createContext, useContext} from 'react';

/**
 * Dialogs and notices. The phone app and the web version each provide their own, so that a flow
 * with a question in it is written once, in a hook. The object keeps its identity.
 * @typedef {object} Feedback
 * @property {(message: {text: string, isError?: boolean, action?: {label: string, onPress: () => void}}) => void} showMessage
 * @property {(question: {title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean}) => Promise<boolean>} confirmAction
 * @property {(question: {title?: string, message?: string, options: FeedbackOption[]}) => Promise<unknown>} chooseOption
 *   Resolves with the chosen `value`, or null, after the menu has closed.
 * @property {(code: string, onSlotReleased?: () => void) => void} showUpsell `code` is a plan error code, such as
 *   `order_limit_reached`. `onSlotReleased` resumes the refused action after the user frees a slot.
 *
 * @typedef {{value: unknown, label: string, description?: string, isSelected?: boolean, isDestructive?: boolean}} FeedbackOption
 */

export const FeedbackContext = createContext(null);

/** @returns {Feedback} */
export function useFeedback() {
  return useContext(FeedbackContext);
}
