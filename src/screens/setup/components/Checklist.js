import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ChannelIcon, Text } from '../../../components';
import { spacing } from '../../../theme';
import { PreviewStep } from './PreviewStep';
import { StepCard } from './StepCard';
import { TrainingStep } from './TrainingStep';

const CHANNEL_KINDS = ['whatsapp', 'instagram', 'messenger', 'tiktok', 'telegram', 'website'];

/** A step that is done on the screen `routeName`. */
function LinkStep({ name, routeName, children }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();

  return (
    <>
      <Text variant="preview" color="textBody">
        {t(`steps.${name}.message`)}
      </Text>
      {children}
      <Button
        isCompact
        label={t(`steps.${name}.action`)}
        onPress={() => navigation.navigate(routeName)}
      />
    </>
  );
}

/** The steps, of which one is expanded: the owner's selection, or else the next one to do. */
export function Checklist({ progress: { steps, subjects, nextStepName } }) {
  const { t } = useTranslation('setup');
  const [selectedStepName, setSelectedStepName] = useState(null);
  const clearSelection = useCallback(() => setSelectedStepName(null), []);
  const expandedStepName = selectedStepName ?? nextStepName;
  const hasAnswered = steps.some(({ name, isDone }) => name === 'preview' && isDone);
  const nextAction = hasAnswered &&
    nextStepName && { label: t(`steps.${nextStepName}.next`), onPress: clearSelection };
  useFocusEffect(clearSelection);

  const contentByStepName = {
    // Repeating a topic would add a second entry that contradicts the first.
    training:
      subjects.length > 0 ? (
        <LinkStep name="moreTraining" routeName="Training" />
      ) : (
        <TrainingStep />
      ),
    preview: (
      <PreviewStep
        subjects={subjects}
        // Keeps the reply on screen after it has completed the step.
        onAsk={() => setSelectedStepName('preview')}
        nextAction={nextAction}
      />
    ),
    channel: (
      <LinkStep name="channel" routeName="Channels">
        <View style={styles.channels}>
          {CHANNEL_KINDS.map((kind) => (
            <ChannelIcon key={kind} kind={kind} size={34} />
          ))}
        </View>
      </LinkStep>
    ),
    payment: <LinkStep name="payment" routeName="PaymentSettings" />,
  };

  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <StepCard
          key={step.name}
          step={step}
          number={index + 1}
          isExpanded={step.name === expandedStepName}
          onExpand={() => setSelectedStepName(step.name)}
        >
          {contentByStepName[step.name]}
        </StepCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.sm },
  channels: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
});
