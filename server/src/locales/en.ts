export interface Notice {
  title: string;
  message: string;
}

export interface MailText {
  subject: string;
  paragraphs: string[];
  buttonLabel: string;
  notes: string[];
}

export type Messages = typeof en;

export const en = {
  footer: { privacy: 'Privacy Policy', terms: 'Terms', support: 'Support' },
  serverError: { title: 'Something went wrong', message: 'Please try again in a moment.' },
  rateLimited: { title: 'Too many tries', message: 'Please wait an hour, then try again.' },
  unknownLink: {
    title: 'Link not found',
    message: 'This link is incomplete or no longer exists. Open the newest email from Chalkstep.',
  },
  usedLinkTitle: 'Link already used',
  expiredLinkTitle: 'Link expired',

  confirmation: {
    mail: (firstName: string): MailText => ({
      subject: `Confirm ${firstName}’s Chalkstep profile`,
      paragraphs: [
        `A profile for ${firstName} was added to your Chalkstep account. We need a parent’s or guardian’s consent before it can be used.`,
        'We collect your child’s first name, grade and language, the problems and photos they send, their lessons and progress, and a record of when a caring card is shown. Voice recordings are turned into text and never stored.',
        'We use this only to tutor your child and show you their progress. Our service providers may process problems, photos and recordings for that purpose. Recommended videos come from YouTube, which receives device information when one is shown. We sell no data and show no ads of our own.',
      ],
      buttonLabel: 'Review and confirm',
      notes: [
        'This link works once and expires after 24 hours.',
        'If you do not confirm, nothing more is collected and we delete the profile after 30 days.',
      ],
    }),
    form: (firstName: string): Notice => ({
      title: `Confirm ${firstName}’s profile`,
      message: 'One tap and the learning can start.',
    }),
    consent:
      'By confirming, you state that you are this child’s parent or guardian and agree that Chalkstep collects their first name, grade, language, problems, photos and progress, as the Privacy Policy describes. You can withdraw at any time by deleting the profile.',
    buttonLabel: 'Confirm profile',
    done: (firstName: string): Notice => ({
      title: 'Profile confirmed',
      message: `${firstName} can now open Chalkstep, tap their name and enter their PIN.`,
    }),
    usedMessage: 'This profile is already confirmed. There is nothing more to do.',
    expiredMessage:
      'A link lasts 24 hours, and only the newest one works. In Chalkstep, tap the profile and choose Resend.',
    followUpMail: (firstName: string): MailText => ({
      subject: `You confirmed ${firstName}’s Chalkstep profile`,
      paragraphs: [
        `Yesterday you gave consent for ${firstName} to use Chalkstep. If that was you, there is nothing to do.`,
        'You can withdraw your consent at any time: open the Parent dashboard in the app and delete the profile. This erases its problems, photos, lessons and progress. You can also delete the whole account with the button below.',
      ],
      buttonLabel: 'Request account deletion',
      notes: ['If it was not you, reply to this email. A person reads and answers every message.'],
    }),
  },

  passwordReset: {
    mail: {
      subject: 'Reset your Chalkstep password',
      paragraphs: ['We received a request to reset the password of your Chalkstep account.'],
      buttonLabel: 'Choose a new password',
      notes: [
        'This link works once and expires after 1 hour.',
        'If you did not ask for it, ignore this email. Your password stays the same.',
      ],
    },
    form: {
      title: 'Choose a new password',
      message: 'Use 8 or more characters. Every device will be signed out.',
    },
    fieldLabel: 'New password',
    fieldError: 'Use 8 to 128 characters.',
    buttonLabel: 'Save password',
    done: { title: 'Password changed', message: 'Open Chalkstep and sign in with it.' },
    usedMessage: 'The password was already changed with this link. Open Chalkstep to sign in.',
    expiredMessage:
      'A link lasts 1 hour, and only the newest one works. Ask for another on the Sign in screen.',
  },

  accountDeletion: {
    requestForm: {
      title: 'Delete your account',
      message: 'Enter the email of your Chalkstep account. We will send a link to confirm.',
    },
    fieldLabel: 'Parent’s email',
    fieldError: 'Enter an address like name@example.com.',
    requestButtonLabel: 'Email me the link',
    requested: {
      title: 'Check your email',
      message:
        'If that address has an account, a link is on its way. Check Spam and Promotions too.',
    },
    mail: {
      subject: 'Confirm the deletion of your Chalkstep account',
      paragraphs: ['We received a request to delete your Chalkstep account and all of its data.'],
      buttonLabel: 'Review and delete',
      notes: [
        'This link works once and expires after 1 hour.',
        'If you did not ask for it, ignore this email. Nothing will be deleted.',
      ],
    },
    form: (email: string): Notice => ({
      title: 'Delete everything?',
      message: `This erases the account ${email} with every profile, photo, lesson and learning path. It cannot be undone.`,
    }),
    storeNote:
      'Deleting the account does not cancel a subscription. Cancel it in the App Store or Google Play.',
    buttonLabel: 'Delete my account',
    done: { title: 'Account deleted', message: 'Thank you for learning with Chalkstep.' },
    usedMessage: 'This request has already been carried out.',
    expiredMessage:
      'A link lasts 1 hour, and only the newest one works. Nothing was deleted. You can ask for another link.',
  },
};
