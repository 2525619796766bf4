import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {languageAtom} from '@/atoms/preferences';
import Chip from '@/components/Chip';
import {LANGUAGE_NAMES, LANGUAGES} from '@/locales/languages';

export default function LanguagePicker(): ReactElement {
  const {t} = useTranslation();
  const [selectedLanguage, setLanguage] = useAtom(languageAtom);
  return (
    <View
      role="radiogroup"
      aria-label={t('onboarding.language')}
      className="flex-row gap-1.5">
      {LANGUAGES.map(language => (
        <Chip
          key={language}
          role="radio"
          label={language.toUpperCase()}
          accessibilityLabel={LANGUAGE_NAMES[language]}
          isSelected={language === selectedLanguage}
          onPress={() => setLanguage(language)}
        />
      ))}
    </View>
  );
}
