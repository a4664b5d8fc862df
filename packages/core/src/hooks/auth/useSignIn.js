import {formatContact, isEmailContact} from '@smetka/domain/contacts';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectSession} from '../../redux/reducers/sessionSlice.js';
import {sendSignInCode, signIn} from '../../redux/thunks/sessionThunks.js';
import {useLegalUrls} from '../useLegalUrls.js';
import {useCountdown} from '../useCountdown.js';
import {useErrorText} from '../useErrorText.js';

export const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 60;

/** Formats 42 as "0:42" and 3700 as "1:01:40". */
function formatDuration(seconds) {
  const minutesAndSeconds = new Date(seconds * 1000)
    .toISOString()
    .slice(14, 19);
  const hours = Math.floor(seconds / 3600);
  return hours > 0
    ? `${hours}:${minutesAndSeconds}`
    : minutesAndSeconds.replace(/^0/, '');
}

/** The two steps of signing in. `codeStep` is null until a code has been sent. */
export function useSignIn() {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const legalUrls = useLegalUrls();
  const getErrorText = useErrorText();
  const {expiredContact} = useSelector(selectSession);
  const [contactText, setContactText] = useState(
    formatContact(expiredContact ?? ''),
  );
  const [hasConsent, setHasConsent] = useState(false);
  const [sentContact, setSentContact] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [resendSeconds, startResendCountdown] = useCountdown();
  const [lockSeconds, startLockCountdown] = useCountdown();
  const isSubmittingRef = useRef(false);

  async function submitRequest(sendRequest) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setErrorCode(null);
    try {
      await sendRequest();
    } catch (error) {
      if (error.code === 'too_many_attempts') {
        startLockCountdown(error.retryAfterSeconds);
      } else {
        setErrorCode(error.code ?? 'unknown');
      }
    }
    isSubmittingRef.current = false;
    setIsSubmitting(false);
  }

  const sendCode = () =>
    submitRequest(async () => {
      const contact = contactText.trim();
      if (contact === '' || !hasConsent) {
        setErrorCode(contact === '' ? 'required' : 'consent_required');
        return;
      }
      // The server validates and normalizes the contact.
      await dispatch(sendSignInCode(contact, i18n.language));
      setSentContact(contact);
      startResendCountdown(RESEND_DELAY_SECONDS);
    });

  function submitCode(code) {
    if (code.length < CODE_LENGTH) {
      setErrorCode('code_incomplete');
    } else if (lockSeconds === 0) {
      submitRequest(() => dispatch(signIn(sentContact, code)));
    }
  }

  function editContact() {
    setSentContact(null);
    setErrorCode(null);
    startLockCountdown(0);
  }

  const clearErrorOnChange = setValue => value => {
    setValue(value);
    setErrorCode(null);
  };
  const errorText = errorCode && getErrorText(errorCode);
  const isConsentError = errorCode === 'consent_required';

  return {
    isSubmitting,
    contactStep: {
      noticeText: expiredContact && getErrorText('session_expired'),
      contactText,
      setContactText: clearErrorOnChange(setContactText),
      contactErrorText: isConsentError ? null : errorText,
      hasConsent,
      setHasConsent: clearErrorOnChange(setHasConsent),
      consentErrorText: isConsentError ? errorText : null,
      ...legalUrls,
      sendCode,
    },
    codeStep: sentContact && {
      title: t(
        isEmailContact(sentContact)
          ? 'auth.code.emailTitle'
          : 'auth.code.smsTitle',
      ),
      sentText: t('auth.code.sentTo', {contact: formatContact(sentContact)}),
      errorText:
        lockSeconds > 0
          ? t('auth.code.locked', {time: formatDuration(lockSeconds)})
          : errorText,
      isLocked: lockSeconds > 0,
      /** Null when the code can be sent again. */
      resendWaitText:
        resendSeconds > 0
          ? t('auth.code.resendIn', {time: formatDuration(resendSeconds)})
          : null,
      clearError: () => setErrorCode(null),
      resendCode: sendCode,
      submitCode,
      editContact,
    },
  };
}
