import type {ReactElement} from 'react';

import ActionBar from '@/components/ActionBar';
import Button, {type ButtonProps} from '@/components/Button';

import FieldError from './FieldError';

interface SubmitBarProps extends ButtonProps {
  /** A failure that belongs to no field. */
  error?: string;
}

export default function SubmitBar({
  error,
  ...buttonProps
}: SubmitBarProps): ReactElement {
  return (
    <ActionBar>
      <FieldError message={error} />
      <Button {...buttonProps} />
    </ActionBar>
  );
}
