import Trash from 'lucide-react-native/icons/trash-2';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Badge, {type BadgeProps} from '@/components/Badge';
import Button, {type ButtonProps} from '@/components/Button';
import IconButton from '@/components/IconButton';
import ConfirmSheet from '@/modals/ConfirmSheet';

export type CardAction = Pick<ButtonProps, 'label' | 'onPress'>;

interface OutboxCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  badge: BadgeProps;
  error?: string;
  actions: CardAction[];
  /** Omit it while the item is being sent. */
  discard?: {description: string; onConfirm: () => void};
}

export default function OutboxCard({
  leading,
  title,
  subtitle,
  badge,
  error,
  actions,
  discard,
}: OutboxCardProps): ReactElement {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="gap-3 rounded-card border border-border p-3">
      <View className="flex-row gap-3">
        {leading}
        <View className="flex-1 items-start gap-0.5">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
          <Badge {...badge} className="mt-1" />
        </View>
        {discard && (
          <IconButton
            icon={Trash}
            iconColor="secondary"
            label={t('outbox.discard.label', {title})}
            className="-mr-2 -mt-2"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {error !== undefined && (
        <AppText variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map(action => (
            <Button
              key={action.label}
              {...action}
              variant="secondary"
              accessibilityLabel={`${action.label}: ${title}`}
              className="min-h-11 grow rounded-input"
            />
          ))}
        </View>
      )}
      {discard && (
        <ConfirmSheet
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('outbox.discard.title')}
          description={discard.description}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={discard.onConfirm}
        />
      )}
    </View>
  );
}
