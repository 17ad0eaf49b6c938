import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTemporaryError } from '../../../api/errors';
import { useConfirm, useSnackbar } from '../../../components';
import { playSuccessHaptic } from '../../../services/device/haptics';

/**
 * An irreversible change to an order, an appointment or a receipt.
 *
 * @typedef {object} Action
 * @property {string} name The group of texts with its `title`, `message`, `confirm` and `done`.
 * @property {() => Promise<{ data?: object, error?: object }>} sendRequest
 * @property {(error: object) => Resolution | undefined} [findResolution]
 *
 * @typedef {object} Resolution A screen on which the owner can remove the cause of a refusal.
 * @property {string} keyPrefix The group of texts of the dialog that offers it.
 * @property {[string, object?]} route
 */

const RESOLUTIONS_BY_ERROR_CODE = {
  payment_instructions_missing: {
    keyPrefix: 'payments:missingInstructions',
    route: ['PaymentSettings'],
  },
};

/**
 * Runs actions and reports their results.
 *
 * @param {string} keyPrefix The parent of the actions' groups of texts.
 * @param {object} textOptions The interpolation values and context of those texts.
 */
export function useConfirmedAction(keyPrefix, textOptions) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showSnackbar, showError } = useSnackbar();
  const [pendingActionName, setPendingActionName] = useState(null);

  function showDialog(dialogKeyPrefix, isDestructive) {
    return confirm({
      title: t(`${dialogKeyPrefix}.title`, textOptions),
      message: t(`${dialogKeyPrefix}.message`, textOptions),
      confirmLabel: t(`${dialogKeyPrefix}.confirm`, textOptions),
      cancelLabel: t('notNow'),
      isDestructive,
    });
  }

  async function reportFailure(action, error) {
    const resolution = action.findResolution?.(error) ?? RESOLUTIONS_BY_ERROR_CODE[error.code];
    if (!resolution) {
      showError(error, { onRetry: isTemporaryError(error) ? () => runAction(action) : undefined });
    } else if (await showDialog(resolution.keyPrefix)) {
      navigation.navigate(...resolution.route);
    }
  }

  /** @param {Action} action */
  async function runAction(action) {
    setPendingActionName(action.name);
    const { error } = await action.sendRequest();
    setPendingActionName(null);
    if (error) {
      await reportFailure(action, error);
      return;
    }
    playSuccessHaptic();
    showSnackbar(t(`${keyPrefix}.${action.name}.done`, textOptions));
  }

  /** @param {Action & { isDestructive?: boolean }} action */
  async function confirmAction(action) {
    if (await showDialog(`${keyPrefix}.${action.name}`, action.isDestructive)) {
      await runAction(action);
    }
  }

  /** Returns the props of the <Button> that starts `action`. */
  function getButtonProps(action) {
    const isLoading = pendingActionName === action.name;
    return {
      label: t(`${keyPrefix}.${action.name}.label`, textOptions),
      isLoading,
      disabled: pendingActionName !== null && !isLoading,
      onPress: () => confirmAction(action),
    };
  }

  return { runAction, getButtonProps };
}
