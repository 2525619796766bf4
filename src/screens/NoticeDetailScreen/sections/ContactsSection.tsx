import DoorOpen from 'lucide-react-native/icons/door-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Notice} from '@/api/generated/api';
import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';

import Callout from '../components/Callout';
import {useContactActions} from '../hooks/useContactActions';

export default function ContactsSection({
  notice,
}: {
  notice: Notice;
}): ReactElement {
  const {t} = useTranslation();
  const actions = useContactActions(notice);
  const contacts = [...new Set(actions.map(action => action.contact))];
  return (
    <View className="gap-2">
      <AppText role="heading" variant="heading">
        {t('notice.contact.title')}
      </AppText>
      {contacts.map(contact => (
        <View key={contact} className="flex-row items-center gap-2">
          <AppText selectable className="min-w-0 flex-1">
            {contact}
          </AppText>
          {actions
            .filter(action => action.contact === contact)
            .map(({method, icon, label, onPress}) => (
              <IconButton
                key={method}
                icon={icon}
                iconColor="brand"
                label={label}
                onPress={onPress}
                className="bg-brand-tint"
              />
            ))}
        </View>
      ))}
      {contacts.length === 0 && (
        <Callout
          icon={DoorOpen}
          background="brand-tint"
          title={t('notice.contact.askInside')}
          description={t('notice.contact.none')}
        />
      )}
      <Callout
        icon={ShieldAlert}
        background="accent-tint"
        description={t('notice.neverPay')}
      />
    </View>
  );
}
