import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { EyeIcon, EyeOffIcon, LockIcon } from '../icons';
import { TextField } from './TextField';

/** A <TextField> for a secret, with a button that reveals it. */
export function PasswordField(textFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      icon={LockIcon}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOffIcon : EyeIcon}
          iconSize={20}
          color="textSecondary"
          label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...textFieldProps}
    />
  );
}
