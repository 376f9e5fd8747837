import type { PageText } from './page-text';

export const en: PageText = {
  languageName: 'English',
  openApp: 'Open the app',
  terms: {
    title: 'Terms of use',
    lead: 'TuleRuta is a nonprofit service that helps neighbors in and around Stockton share a weekly ride. By using it you agree to these terms.',
    sections: [
      [
        'Nobody is background-checked',
        'We don’t check anyone’s identity, record, license, insurance or car. You choose whom to ride with. Meet in a public place, and tell someone you trust about your ride.',
      ],
      [
        'Who may use it',
        'You must be 18 or older. Use a name that people know you by, and keep one account.',
      ],
      [
        'If you drive',
        'You need a valid license, insurance that covers your passengers, and a safe car. Post only trips that you make anyway.',
        'The price of a seat is a share of what the trip costs you. TuleRuta is not for driving for profit.',
      ],
      [
        'Paying for a ride',
        'Riders pay the driver in cash. TuleRuta never collects, holds or refunds ride money.',
      ],
      [
        'How to treat each other',
        'Say so early when you can’t go. We don’t tolerate harassment, threats, hate, sexual content, scams, or driving under the influence.',
        'You can block or report anyone from a route, a request or a chat. Our staff read every report, and may suspend an account and take its routes down.',
      ],
      [
        'Pro',
        'Where Pro is on sale, your app store bills it and renews it each month or year until you cancel there. After you cancel, it lasts to the end of what you paid for. The store handles refunds. Deleting your account does not cancel it.',
        'Points are a thank-you. They have no cash value.',
      ],
      [
        'What we answer for',
        'We introduce people; we don’t provide transportation or employ drivers. We can’t promise that a ride will happen or that the service will always work. As far as the law allows, we are not liable for what people do or fail to do. California law governs these terms.',
      ],
      [
        'Changes',
        'These terms are effective January 8, 2027. We post any change here, with its date.',
      ],
      ['Questions', 'Write to {support}.'],
    ],
  },
  privacy: {
    title: 'Privacy',
    lead: 'We keep what a carpool needs and no more. We show no ads, use no trackers and don’t sell your data.',
    sections: [
      [
        'Contact details',
        'We keep your phone number or e-mail address to sign you in and to reach you about your rides. Other riders and drivers never see it. Our staff can look up your account by it. Our mail and text providers get it to deliver what we send.',
      ],
      [
        'Location',
        'The app reads your position only when you tap “Use my location”, never in the background. We use the places in a search to answer it, and keep them only if you save an alert. No other person sees them. Your recent places stay on your phone.',
        'The ends of a route that you post are visible to everyone who is signed in, so the app has you choose a public corner or place instead of a home.',
        'In the phone app, maps come from Apple on an iPhone and from Google on Android. They receive the area shown, your IP address and details of your device, under their own privacy policies.',
      ],
      [
        'What you create',
        'People who are signed in can see your name, photo, routes, points, car, when you joined, how many rides you completed, and how many dates you cancelled late as a driver. Only riders you accept see your plate.',
        'Requests, pickup notes and chats are shown only to the two people involved. They are stored on our server, not end-to-end encrypted. Our staff see a message or a request note only in a report about its writer. Photos are stripped of hidden data, such as where they were taken.',
        'Anyone who has the address of your calendar feed can read your rides. You can revoke it at any time.',
      ],
      [
        'Purchases',
        'If you buy Pro, we keep the store receipt, the plan and its dates. We never see your card.',
      ],
      [
        'Usage data',
        'We keep when each of your devices last used the app, its push token, and which notices and messages you have seen. We count searches by day, without who searched or where. To limit abuse we keep a keyed hash of your IP address for about a day. Our logs hold no contact details, locations or messages.',
      ],
      [
        'Your choices',
        'In Settings you can download your data, change your contact details, turn notifications off, sign out everywhere and delete your account.',
      ],
      [
        'What stays after you delete your account',
        'Messages you sent stay in the other person’s thread under “Deleted user”, with phone numbers and e-mail addresses masked. Other people keep their own history of requests and rides, including where your routes went, without your name. Reports that you filed, and our staff’s notes, stay with no link to you and with the same masking.',
        'For safety, two things stay for one year: the copy of anything of yours that was reported, and, if you were suspended or blocked, a keyed hash of your contact details. Signing up again therefore lifts neither a suspension nor a block. Backups hold older data until they are replaced.',
      ],
      [
        'Under 18',
        'TuleRuta is for adults. If someone under 18 has an account, write to {support}.',
        'If you signed in but never accepted the terms, we delete your phone or e-mail once the account is 30 days old and signed out. To do it now, use the link to delete your account below.',
      ],
      [
        'Changes',
        'This policy is effective January 8, 2027. We post any change here, with its date.',
      ],
      [
        'Questions',
        'Write to {support}. We hand data to authorities only when the law requires it.',
      ],
    ],
  },
  support: {
    title: 'Help',
    lead: 'In danger? Call 911. For anything else, write to {support} in English or Spanish. We are a small team and read every message.',
    sections: [
      [
        'My code didn’t arrive',
        'For an e-mail, check your spam folder. For a text, check the number and your signal: texts can take a few minutes, and go only to US numbers.',
        'After a minute you can ask for another. A code works for ten minutes, even if a newer one is on its way.',
      ],
      [
        'I lost or changed my number',
        'If your account also has an e-mail, sign in with it and change your number in Settings. If not, sign up with the new number and write to {support}, so that we can suspend the old account.',
      ],
      [
        'I can’t go one day',
        'Open My week from Home and tap “Can’t go”. The others are told at once, and your seat stays yours.',
      ],
      [
        'There are no rides for me',
        'Widen the time, or tap “Alert me” and we will tell you when a route matches.',
      ],
      [
        'Someone made me uncomfortable',
        'Block or report them from the route, the request or the chat. They aren’t told that you did. Remember that nobody on TuleRuta is background-checked.',
      ],
      ['I want to cancel Pro', 'Cancel it in the subscription settings of your app store.'],
    ],
  },
  'delete-account': {
    title: 'Delete your account',
    lead: 'You can do it here, without the app. We’ll send a code to check that it’s you. It can’t be undone.',
    sections: [
      [
        'What happens',
        'We erase your name, photo and contact details, delete your routes, cancel your requests and tell the people you ride with. The privacy page lists the little that stays.',
      ],
      ['If you pay for Pro', 'Your subscription goes on until you cancel it in your app store.'],
    ],
  },
  deletion: {
    contactLabel: 'Your phone or e-mail',
    sendCode: 'Send code',
    codeLabel: (sentTo) => `The six-digit code sent to ${sentTo}`,
    confirm: 'Delete my account',
    startOver: 'Start over',
    deleted: 'Your account has been deleted.',
    noAccount: 'No account uses that phone or e-mail, so there was nothing to delete.',
    problems: {
      INVALID_INPUT: 'Enter a ten-digit phone number or an e-mail address.',
      FOREIGN_PHONE: 'We can text only US numbers.',
      SMS_UNAVAILABLE: 'We can’t send texts right now. Use your e-mail, or write to us.',
      WRONG_CODE: 'That code isn’t right. Check it and try again.',
      EXPIRED_CODE: 'That code has expired. Start over to get a new one.',
      TOO_MANY_CODES: 'Too many codes were requested today. Try again tomorrow.',
      TOO_MANY_TRIES: 'Too many wrong codes. Wait ten minutes and start over.',
      RATE_LIMITED: 'Too many tries. Try again in an hour.',
      DELIVERY_FAILED: 'We couldn’t send the code. Try again in a moment.',
      UNAVAILABLE: 'Something went wrong on our side. Try again in a moment.',
    },
  },
};
