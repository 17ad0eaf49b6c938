import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hero, RowGroup, Section, Text } from '../../../components';
import { FileSpreadsheetIcon } from '../../../components/icons';
import { spacing } from '../../../theme';

export function ImportGuide() {
  const { t } = useTranslation('products');
  const exampleRows = t('import.exampleRows', { returnObjects: true });

  return (
    <>
      <Hero
        icon={FileSpreadsheetIcon}
        title={t('import.introTitle')}
        subtitle={t('import.introMessage')}
        style={styles.hero}
      />
      <Section title={t('import.example')} note={t('import.exampleNote')}>
        <RowGroup>
          {exampleRows.map((cells, rowIndex) => (
            <View key={rowIndex} accessible style={styles.row}>
              {cells.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  variant={rowIndex === 0 ? 'label' : 'preview'}
                  color={rowIndex === 0 ? 'accent' : 'textBody'}
                  style={columnIndex === 0 ? styles.nameCell : styles.numberCell}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: 56 },
  row: { flexDirection: 'row', paddingVertical: spacing.md },
  nameCell: { flex: 2 },
  numberCell: { flex: 1, textAlign: 'right' },
});
