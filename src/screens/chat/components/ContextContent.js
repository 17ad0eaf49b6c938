import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { ArrowUpRightIcon } from '../../../components/icons';
import { isOpenableUrl, useOpenLink } from '../../../hooks';
import { colors, radii, sizes, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { CONTEXT_ICONS } from '../messageIcons';

function CartLine({ item: { name, qty, unitPrice, currency } }) {
  const { t } = useTranslation('chat');

  return (
    <View style={styles.cartLine}>
      <Text variant="preview" style={styles.shrinkable}>
        {t('context.cartItem', { qty, name })}
      </Text>
      {Boolean(unitPrice) && (
        <Text variant="label" color="textBody">
          {formatMoney(qty * Number(unitPrice), currency)}
        </Text>
      )}
    </View>
  );
}

/** What accompanies or replaces a message's text: a quote, story, location, cart and so on. */
export function ContextContent({ context: { kind, text, url, items = [] } }) {
  const { t } = useTranslation('chat');
  const openLink = useOpenLink();
  const Icon = CONTEXT_ICONS[kind];
  const hasLink = isOpenableUrl(url);
  const Container = hasLink ? Touchable : View;
  const linkProps = hasLink && { role: 'link', onPress: () => openLink(url) };
  const isQuote = kind === 'quote';
  const description = text || (isQuote && t('context.quotedAttachment'));

  return (
    <Container style={[styles.panel, hasLink && styles.touchTarget]} {...linkProps}>
      <View style={styles.heading}>
        <View>
          <Icon size={14} color={colors.accent} />
        </View>
        <Text variant="secondaryStrong" color="accent" style={styles.shrinkable}>
          {t(`context.${kind}`)}
        </Text>
        {hasLink && <ArrowUpRightIcon size={14} color={colors.accent} />}
      </View>
      {Boolean(description) && (
        <Text
          variant={kind === 'sticker' ? 'display' : 'preview'}
          color="textBody"
          numberOfLines={isQuote ? 3 : undefined}
        >
          {description}
        </Text>
      )}
      {items.map((item, index) => (
        <CartLine key={index} item={item} />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  touchTarget: { minHeight: sizes.touchTarget },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkable: { flexShrink: 1 },
  cartLine: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
});
