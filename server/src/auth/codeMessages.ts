import type {MailMessage} from '../adapters/mail/types.js';
import type {Language} from '../profiles/schemas.js';
import type {CodePurpose} from './repository.js';

interface CodeWording {
  subject: Record<CodePurpose, string>;
  instruction: Record<CodePurpose, string>;
  footer: string;
}

const WORDING: Record<Language, CodeWording> = {
  en: {
    subject: {
      signIn: 'Your Vitrina sign-in code',
      claim: 'Your Vitrina confirmation code',
    },
    instruction: {
      signIn: 'Enter this code in Vitrina to sign in:',
      claim:
        'Enter this code in Vitrina to confirm your work e-mail address and claim the sign:',
    },
    footer:
      'The code is valid for 10 minutes. Don’t share it with anyone.\nIf you didn’t ask for it, you can ignore this e-mail.',
  },
  hu: {
    subject: {
      signIn: 'Vitrina bejelentkezési kód',
      claim: 'Vitrina megerősítő kód',
    },
    instruction: {
      signIn: 'A bejelentkezéshez írd be ezt a kódot a Vitrina alkalmazásban:',
      claim:
        'A hirdetés átvételéhez erősítsd meg a céges e-mail-címedet ezzel a kóddal a Vitrina alkalmazásban:',
    },
    footer:
      'A kód 10 percig érvényes. Ne add meg senkinek.\nHa nem te kérted, nyugodtan hagyd figyelmen kívül ezt a levelet.',
  },
  pl: {
    subject: {
      signIn: 'Twój kod logowania do aplikacji Vitrina',
      claim: 'Twój kod potwierdzający w aplikacji Vitrina',
    },
    instruction: {
      signIn: 'Aby się zalogować, wpisz ten kod w aplikacji Vitrina:',
      claim:
        'Aby potwierdzić firmowy adres e-mail i przejąć ogłoszenie, wpisz ten kod w aplikacji Vitrina:',
    },
    footer:
      'Kod jest ważny przez 10 minut. Nie udostępniaj go nikomu.\nJeśli ta prośba nie pochodzi od Ciebie, zignoruj tę wiadomość.',
  },
};

export function composeCodeMessage(
  to: string,
  purpose: CodePurpose,
  language: Language,
  code: string,
): MailMessage {
  const {subject, instruction, footer} = WORDING[language];
  return {
    to,
    subject: `${subject[purpose]}: ${code}`,
    text: `${instruction[purpose]}\n\n${code}\n\n${footer}\n`,
  };
}
