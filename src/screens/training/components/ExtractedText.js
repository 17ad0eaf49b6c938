import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Section, Text } from '../../../components';

const INITIAL_LENGTH = 400;
// A long document is revealed in steps, because one huge <Text> is slow to lay out.
const LENGTH_INCREMENT = 4000;

export function ExtractedText({ text }) {
  const { t } = useTranslation('training');
  const [visibleLength, setVisibleLength] = useState(INITIAL_LENGTH);
  const isTruncated = text.length > visibleLength;

  return (
    <Section title={t('asset.extractedText')}>
      <Card>
        <Text selectable variant="preview" color="textBody">
          {isTruncated ? `${text.slice(0, visibleLength)}…` : text}
        </Text>
        {isTruncated && (
          <Button
            variant="link"
            label={t('asset.showMore')}
            onPress={() => setVisibleLength(visibleLength + LENGTH_INCREMENT)}
          />
        )}
      </Card>
    </Section>
  );
}
