import { SIGN_IN_MINUTES } from '@journal/core/api/auth.ts';

export interface Mail {
  subject: string;
  text: string;
}

const grouped = (code: string): string => `${code.slice(0, 4)} ${code.slice(4)}`;

export function signInMail(code: string, link: string): Mail {
  return {
    subject: 'Sign in to Guided Reflection Journal',
    text: [
      'To sign in, open this link on the device where you asked for it:',
      link,
      'Or type this code into the app:',
      grouped(code),
      `Either works once, for ${SIGN_IN_MINUTES} minutes. Keep the code to yourself.`,
      'If you did not ask to sign in, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function deletionMail(code: string): Mail {
  return {
    subject: 'Delete your Guided Reflection Journal account',
    text: [
      'To delete your account, type this code into the page where you asked:',
      grouped(code),
      `It works once, for ${SIGN_IN_MINUTES} minutes.`,
      'If you did not ask for this, you can ignore this email and nothing will change.',
    ].join('\n\n'),
  };
}
