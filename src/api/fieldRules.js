import { i18n } from '../i18n';
import { countCharacters } from '../utils/text';
import { requestConstraints } from './generated/constraints';

/**
 * Returns a request body field's limits from the OpenAPI file.
 *
 * @returns {{ minLength?: number, maxLength?: number, minimum?: number, maximum?: number,
 *   maxItems?: number, pattern?: string }}
 */
export function getFieldConstraints(operationId, fieldName) {
  const constraints = requestConstraints[operationId]?.[fieldName];
  if (!constraints) {
    throw new Error(`The request body of "${operationId}" has no field "${fieldName}"`);
  }
  return constraints;
}

/**
 * Builds react-hook-form rules for a text field from the server's length limits.
 *
 * @param {string} operationId
 * @param {string} fieldName
 * @param {object} [options]
 * @param {string} [options.required] The message for a blank value. Omit it for an optional field.
 * @param {object} [options.validate] Further validators, by name.
 */
export function getFieldRules(operationId, fieldName, { required, validate } = {}) {
  const { minLength = 0, maxLength = Infinity } = getFieldConstraints(operationId, fieldName);
  return {
    validate: {
      required: (value) => !required || value.trim() !== '' || required,
      ...validate,
      minLength: (value) =>
        value === '' ||
        countCharacters(value) >= minLength ||
        i18n.t('form.tooShort', { count: minLength }),
      maxLength: (value) =>
        countCharacters(value) <= maxLength || i18n.t('form.tooLong', { count: maxLength }),
    },
  };
}
