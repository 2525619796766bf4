import Navigation from 'lucide-react-native/icons/navigation';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import type {Notice} from '@/api/generated/api';
import ActionBar from '@/components/ActionBar';
import Button from '@/components/Button';
import MenuSheet from '@/modals/MenuSheet';

import {type ContactMethod, createMapsUrl} from '../externalLinks';
import {useContactActions} from '../hooks/useContactActions';
import {useOpenUrl} from '../hooks/useOpenUrl';

/** Below this width, at the default font scale, three labels with icons do not fit. */
const MIN_WIDTH_FOR_ICONS = 360;

/** One button per contact method; with several contacts it asks which one. */
export default function ContactBarSection({
  notice,
}: {
  notice: Notice;
}): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const openUrl = useOpenUrl();
  const actions = useContactActions(notice);
  const [openMethod, setOpenMethod] = useState<ContactMethod | null>(null);

  const groups = [...new Set(actions.map(({method}) => method))].map(
    method => ({
      method,
      options: actions.filter(action => action.method === method),
    }),
  );
  const hasIcons =
    groups.length < 3 || width / fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <ActionBar className="flex-row">
      {groups.map(({method, options: [first, second]}, index) => (
        <Button
          key={method}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={hasIcons ? first?.icon : undefined}
          label={t(`notice.contact.${method}`)}
          onPress={() => (second ? setOpenMethod(method) : first?.onPress())}
          className="shrink grow px-2"
        />
      ))}
      {groups.length === 0 && (
        <Button
          icon={Navigation}
          label={t('notice.contact.goInside')}
          onPress={() => openUrl(createMapsUrl(notice))}
          className="flex-1"
        />
      )}
      {groups.map(({method, options}) => (
        <MenuSheet
          key={method}
          isVisible={openMethod === method}
          onClose={() => setOpenMethod(null)}
          title={t(`notice.contact.${method}`)}
          items={options.map(({icon, contact, onPress}) => ({
            icon,
            label: contact,
            onPress,
          }))}
        />
      ))}
    </ActionBar>
  );
}
