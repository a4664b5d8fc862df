export default {
  headline: 'Orders, estimates and money in one place',
  tagline: 'Works offline too',
  contact: {
    title: 'Sign in or sign up',
    label: 'Phone or e-mail',
    placeholder: '+7 900 000-00-00',
    consent: 'I consent to the processing of my personal data',
    consentLink: 'Consent text',
    privacyLink: 'Privacy policy',
    submit: 'Get a code',
  },
  code: {
    smsTitle: 'Enter the code from the SMS',
    emailTitle: 'Enter the code from the e-mail',
    label: 'Code',
    sentTo: 'Sent to {{contact}}',
    submit: 'Sign in',
    resend: 'Send the code again',
    resendIn: 'Send again in {{time}}',
    locked: 'Too many attempts. Try again in {{time}}',
  },
  industry: {
    title: 'What do you do?',
    subtitle: 'We will set up your price list and documents',
    offerTitle: 'Add items to your price list?',
    offerMessage_one:
      'This industry has {{count}} starter item. Your own items and prices stay as they are.',
    offerMessage_other:
      'This industry has {{count}} starter items. Your own items and prices stay as they are.',
    offerDecline: 'Don’t add',
  },
};
