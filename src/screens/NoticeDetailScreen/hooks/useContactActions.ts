import type {LucideIcon} from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';

import type {Notice} from '@/api/generated/api';
import {formatPhoneNumber} from '@/utils/formatPhoneNumber';

import {type ContactMethod, createContactUrl} from '../externalLinks';
import {useOpenUrl} from './useOpenUrl';

const icons: Record<ContactMethod, LucideIcon> = {
  call: Phone,
  message: MessageSquare,
  email: Mail,
};

interface ContactAction {
  method: ContactMethod;
  /** The number or address, formatted for display. */
  contact: string;
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** Call and Message for each phone number, then E-mail for each address. */
export function useContactActions(notice: Notice): ContactAction[] {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();

  const createAction = (
    method: ContactMethod,
    address: string,
  ): ContactAction => {
    const contact = method === 'email' ? address : formatPhoneNumber(address);
    return {
      method,
      contact,
      icon: icons[method],
      label: `${t(`notice.contact.${method}`)}: ${contact}`,
      onPress: () => openUrl(createContactUrl(method, address, notice.title)),
    };
  };

  return [
    ...notice.phones.flatMap(phone => [
      createAction('call', phone),
      createAction('message', phone),
    ]),
    ...notice.emails.map(email => createAction('email', email)),
  ];
}
