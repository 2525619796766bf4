import CalendarX from 'lucide-react-native/icons/calendar-x';
import ImageOff from 'lucide-react-native/icons/image-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@/api/errors';
import AppText from '@/components/AppText';
import FormScrollView from '@/components/form/FormScrollView';
import SubmitBar from '@/components/form/SubmitBar';
import TextField from '@/components/form/TextField';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {color} from '@/constant/theme';

import {useDeleteAccount} from './hooks/useDeleteAccount';
import {matchesConfirmationWord} from './matchesConfirmationWord';

const CONSEQUENCES = [
  {name: 'content', Icon: ImageOff},
  {name: 'device', Icon: Smartphone},
  {name: 'address', Icon: CalendarX},
] as const;

export default function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const deletion = useDeleteAccount();
  const [text, setText] = useState('');
  const word = t('settings.deleteAccount.word');
  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('settings.deleteAccount.title')} />
      <FormScrollView>
        <View className="gap-3 rounded-card bg-danger-tint p-4">
          <AppText role="heading" variant="heading" color="danger">
            {t('settings.deleteAccount.heading')}
          </AppText>
          {CONSEQUENCES.map(({name, Icon}) => (
            <View key={name} className="flex-row gap-3">
              <Icon size={20} color={color.danger} />
              <AppText variant="subtitle" className="flex-1">
                {t(`settings.deleteAccount.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
        <TextField
          label={t('settings.deleteAccount.label', {word})}
          value={text}
          onChangeText={setText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FormScrollView>
      <SubmitBar
        variant="danger"
        label={t('settings.deleteAccount.submit')}
        error={
          deletion.isError ? getErrorMessage(t, deletion.error) : undefined
        }
        isDisabled={!matchesConfirmationWord(text, word)}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </SafeAreaScreen>
  );
}
