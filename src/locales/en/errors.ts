export default {
  api: {
    network: 'We can’t reach Vitrina. Check your connection and try again.',
    validationFailed: 'Some details need a second look.',
    malformedRequest: 'That didn’t come through properly. Please try again.',
    requestTooLarge: 'That is too large to send.',
    notFound: 'This is no longer available.',
    forbidden: 'Your account can’t do this.',
    rateLimited: 'Too many tries. Please wait a while and try again.',
    idempotencyKeyReused: 'This was already sent.',
    internalError: 'Something went wrong on our side. Please try again.',
    serviceUnavailable:
      'Vitrina is briefly unavailable. Try again in a minute.',
    signInRequired: 'Sign in to do this.',
    invalidToken: 'You have been signed out. Please sign in again.',
    accountSuspended:
      'A moderator has suspended your account. You can still browse jobs.',
    accountDeleted:
      'This account was deleted. You can use the address again 30 days after the deletion.',
    codeInvalid: 'That code isn’t right. Check the e-mail and try again.',
    codeExpired: 'That code has expired. Ask for a new one.',
    codeAttemptsExceeded: 'Too many wrong tries. Ask for a new code.',
    codeResendTooSoon:
      'We just sent you a code. Wait a minute before asking for another.',
    mailUnavailable: 'We couldn’t send the e-mail. Try again in a minute.',
    invalidCredentials: 'The e-mail address or the password is wrong.',
    currentPasswordRequired:
      'Enter your current password, or sign in again with a code.',
    currentPasswordWrong: 'That isn’t your current password.',
    photoEmpty: 'The photo file is empty. Take or choose another.',
    photoUnsupported:
      'That file isn’t a photo we can open. Use a JPEG, PNG, WebP or HEIC photo.',
    photoCorrupt: 'The photo is damaged. Take or choose another.',
    photoTooLarge: 'The photo is larger than 20 MB. Choose a smaller one.',
    photoTooManyPixels:
      'The photo has more than 65 megapixels. Choose a smaller one.',
    ocrUnavailable:
      'We can’t read signs right now. You can type the details yourself.',
    noticeLimitReached:
      'You have shared 20 signs today, the daily limit. You can share more tomorrow.',
    commentLimitReached:
      'You have posted 30 comments today, the daily limit. You can post more tomorrow.',
    noticeClosed: 'This job is no longer open.',
    noticeVerified:
      'The employer has verified this sign, so only they can edit it.',
    ownContent: 'You can’t do this to something of your own.',
    noticeAlreadyClaimed: 'An employer has already claimed this sign.',
    claimAlreadyPending:
      'You have already claimed this sign. A moderator will look at it.',
  },
  field: {
    required: 'Please fill this in.',
    invalid: 'This doesn’t look right.',
    tooShort: 'This is too short.',
    tooLong: 'This is too long.',
    tooMany: 'There are too many of these.',
    outOfRange: 'This number is too small or too large.',
    invalidEmail: 'Enter a full address, such as name@example.com.',
    invalidPhone: 'This isn’t a complete phone number.',
    offensiveText: 'Please leave out offensive words.',
    freeMailDomain:
      'A free e-mail address can’t prove this. Use your business’s own, or send a photo.',
  },
  minLength_one: 'Use at least {{count}} character.',
  minLength_other: 'Use at least {{count}} characters.',
  maxLength_one: 'Use at most {{count}} character.',
  maxLength_other: 'Use at most {{count}} characters.',
};
