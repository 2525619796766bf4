import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import type {Dependencies} from '../dependencies.js';
import type {Language} from '../profiles/schemas.js';
import {uuid} from '../http/fields.js';
import type {Notice} from '../notices/schemas.js';
import {listNoticesById} from '../notices/service.js';
import {SHARE_MESSAGES} from './messages.js';
import {renderMissingPage, renderNoticePage} from './templates.js';

const MAX_DESCRIPTION_LENGTH = 200;

interface Link {
  url: string;
  label: string;
}

function createPhoneLink(phone: string): Link {
  return {
    url: `tel:${phone}`,
    label: parsePhoneNumberFromString(phone)?.formatInternational() ?? phone,
  };
}

function createEmailLink(email: string): Link {
  return {
    url: `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    label: email,
  };
}

function describeNotice({businessName, body}: Notice): string {
  const characters = [
    ...[businessName, body].filter(Boolean).join(' · ').replace(/\s+/g, ' '),
  ];
  const ellipsis = characters.length > MAX_DESCRIPTION_LENGTH ? '…' : '';
  return characters.slice(0, MAX_DESCRIPTION_LENGTH).join('') + ellipsis;
}

async function findPublicNotice(
  dependencies: Dependencies,
  id: string,
): Promise<Notice | undefined> {
  const {data: noticeId} = uuid.safeParse(id);
  return noticeId
    ? (await listNoticesById(dependencies, null, [noticeId])).items[0]
    : undefined;
}

export async function renderSharePage(
  dependencies: Dependencies,
  id: string,
  language: Language,
): Promise<{status: 200 | 404; html: string}> {
  const messages = SHARE_MESSAGES[language];
  const layout = {
    language,
    messages,
    operator: createEmailLink(dependencies.settings.contactEmail),
  };
  const notice = await findPublicNotice(dependencies, id);
  if (!notice) {
    return {
      status: 404,
      html: renderMissingPage({
        ...layout,
        title: messages.missingTitle,
        description: messages.missingText,
      }),
    };
  }

  const isOpen = notice.status === 'Active';
  const closedStatus =
    notice.status === 'Filled' ? messages.filled : messages.expired;
  const html = renderNoticePage({
    ...layout,
    notice,
    isOpen,
    title: notice.title,
    description: describeNotice(notice) || messages.tagline,
    status: isOpen ? messages.open : closedStatus,
    date: new Date(notice.createdAt).toLocaleDateString(language, {
      dateStyle: 'medium',
      timeZone: 'UTC',
    }),
    contacts: isOpen
      ? [
          ...notice.phones.map(createPhoneLink),
          ...notice.emails.map(createEmailLink),
        ]
      : [],
  });
  return {status: 200, html};
}
