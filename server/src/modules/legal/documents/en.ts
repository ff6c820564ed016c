import type { LegalText, Operator } from '../legal-text';

export function createEnglishText({ name, address, email }: Operator): LegalText {
  return {
    updatedLabel: 'Last updated:',
    linkLabels: {
      youtubeTerms: 'YouTube Terms of Service',
      googlePrivacy: 'Google Privacy Policy',
      accountDeletion: 'Request account deletion',
    },
    privacy: {
      title: 'Privacy Policy',
      sections: [
        {
          heading: 'Who we are',
          paragraphs: [
            `Chalkstep is run by ${name}, ${address}. Write to ${email} with any question. A person reads and answers every message.`,
            'We collect only what tutoring needs. We do not sell data, show ads of our own or use analytics trackers. There is no chat between users and no social feature.',
          ],
        },
        {
          heading: 'What we collect',
          paragraphs: [
            'From you: your email, language and time zone, a hash of your password, and your subscription’s store, product and status. We never see your card. To limit abuse, we keep a hash of your IP address or email for up to 2 hours.',
            'For each learner: a first name, grade, language and a hash of the PIN; the problems and photos they send; their lessons, practice and learning path; and steps they report. A profile holds no surname, birth date, portrait or location.',
            'Photos are stored without their metadata, such as location. A photo shows whatever is on the page, which may include a name. Voice recordings are turned into text and never stored.',
          ],
        },
        {
          heading: 'A parent’s consent',
          paragraphs: [
            'A child’s profile cannot be opened until you confirm it through a link that we email you. A day later we email you again to say how to withdraw your consent.',
          ],
        },
        {
          heading: 'Caring cards',
          paragraphs: [
            'What a learner types, says or photographs is checked automatically for signs of distress or danger. If there are any, a caring card urges them to talk to a trusted adult, and we do not store the message or photo.',
            'We record when the card was shown, its type and how it was closed. You see only the date. Nobody monitors these messages, and we do not contact emergency services.',
          ],
        },
        {
          heading: 'Who else receives data',
          paragraphs: [
            'Many problems are solved on our own server. When we use an AI model provider, it receives other problems, photos, learners’ messages for the safety check and questions about a step, with the grade and language. It never receives a profile’s name or identifier. A speech provider may receive recordings to turn into text, and lesson text to read aloud.',
            'Our email provider delivers our messages to you. Apple or Google handles payment and receives a random account identifier.',
            'Recommended videos use YouTube API Services. We send YouTube topic names only. When a video’s picture or player loads, YouTube receives device information such as the IP address, may store data on the device and may show its own ads.',
          ],
          linkNames: ['googlePrivacy'],
        },
        {
          heading: 'How long we keep it',
          paragraphs: [
            'Photos: 30 days. Profiles that are never confirmed: 30 days. Spoken lesson audio: about a day. Email links: 30 days after they expire.',
            'Lessons, practice, the learning path and caring-card records are kept so that you and the learner can review them, until you delete the profile or the account. The app keeps a copy of History and Path on the device for offline use, and erases it when you sign out.',
          ],
        },
        {
          heading: 'Your choices',
          paragraphs: [
            'In the Parent dashboard you can review every lesson, export your family’s data, edit a profile, delete a profile to withdraw your consent, or delete the account. Deletion takes effect at once and cannot be undone. You can also delete the account without the app, through a link that we email you.',
          ],
          linkNames: ['accountDeletion'],
        },
      ],
    },
    terms: {
      title: 'Terms of Use',
      sections: [
        {
          heading: 'Your account',
          paragraphs: [
            `These terms are between you and ${name}, ${address}. You must be an adult to create an account, and the parent or guardian of each child you add. An account holds up to 10 profiles. Keep your password to yourself.`,
          ],
        },
        {
          heading: 'What Chalkstep does',
          paragraphs: [
            'Chalkstep explains homework step by step. A check mark means that our software verified that step. A step without one was not verified, may come from an AI model and can be wrong. A photo or recording can be misread, so compare the problem on the board with your own. Some problems cannot be solved.',
            'Chalkstep is not a counselling or emergency service, and its safety check can miss things. If someone is in danger, call your local emergency number. In the United States you can call or text 988.',
          ],
        },
        {
          heading: 'Free use and subscription',
          paragraphs: [
            'A free account can solve 3 problems a day, shared by its profiles and reset at midnight in the account’s time zone. A subscription removes this daily limit.',
            'Apple or Google bills the subscription at the price shown before you buy. It renews until you cancel it in the store, which also handles refunds. Deleting your account does not cancel it.',
          ],
        },
        {
          heading: 'Fair use',
          paragraphs: [
            'Use Chalkstep for your family’s learning. Do not send unlawful content or other people’s private information, use automated tools or disrupt the service. We limit very frequent requests, and may close an account that breaks these terms. What you send stays yours; we use it only to provide the service.',
          ],
        },
        {
          heading: 'Videos',
          paragraphs: [
            'Videos come from selected YouTube channels. By watching them you agree to the YouTube Terms of Service. YouTube may show its own ads in the player.',
          ],
          linkNames: ['youtubeTerms'],
        },
        {
          heading: 'Ending and contact',
          paragraphs: [
            `You can delete your account at any time. The service is provided as it is, to the extent that the law allows, and these terms do not limit your rights as a consumer. Questions go to ${email}.`,
          ],
          linkNames: ['accountDeletion'],
        },
      ],
    },
  };
}
