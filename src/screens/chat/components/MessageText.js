import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components';
import { isOpenableUrl, useCopyText, useOpenLink } from '../../../hooks';
import { useBubblePalette } from './Bubble';

/** A message's text, with tappable web and email addresses. */
export function MessageText({ text, variant = 'message' }) {
  const { t } = useTranslation();
  const palette = useBubblePalette();
  const copyText = useCopyText();
  const openLink = useOpenLink();
  const tokens = useMemo(() => tokenize(text), [text]);

  function renderToken(token, index) {
    const url = token.isLink ? token.toHref('https') : null;
    if (!isOpenableUrl(url)) {
      return token.toString();
    }
    return (
      <Text
        key={index}
        role="link"
        variant={variant}
        color={palette.highlight}
        onPress={() => openLink(url)}
        onLongPress={() => copyText(token.toString())}
        style={styles.link}
      >
        {token.toString()}
      </Text>
    );
  }

  return (
    <Text
      variant={variant}
      color={palette.text}
      accessibilityActions={[{ name: 'copy', label: t('actions.copy') }]}
      onAccessibilityAction={() => copyText(text)}
    >
      {tokens.map(renderToken)}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
