import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  MeterRow,
  RecordLoader,
  ScreenHeader,
  ScrollScreen,
  SkeletonCards,
  useSnackbar,
} from '../../components';
import { PartyPopperIcon } from '../../components/icons';
import { spacing } from '../../theme';
import { Checklist } from './components/Checklist';
import { useSetupDismissal } from './hooks/useSetupDismissal';
import { useSetupProgress } from './hooks/useSetupProgress';

function DismissButton() {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const setDismissed = useSetupDismissal();

  function dismissChecklist() {
    navigation.goBack();
    setDismissed(true, () => showSnackbar(t('dismissed'), { onUndo: () => setDismissed(false) }));
  }

  return <Button variant="link" label={t('dismiss')} onPress={dismissChecklist} />;
}

function ChecklistScreen({ progress, onRefresh }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const { steps, doneCount, isComplete, isActive } = progress;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} />}
      footer={
        isComplete && (
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        )
      }
      onRefresh={onRefresh}
    >
      {isComplete ? (
        <Card variant="accent">
          <EmptyState
            icon={PartyPopperIcon}
            title={t('complete.title')}
            message={t('complete.message')}
            style={styles.completion}
          />
        </Card>
      ) : (
        <MeterRow
          title={t('progress', { doneCount, stepCount: steps.length })}
          value={t('remaining', { count: steps.length - doneCount })}
          share={doneCount / steps.length}
        />
      )}
      <Checklist progress={progress} />
      {isActive && <DismissButton />}
    </ScrollScreen>
  );
}

export function SetupScreen() {
  const { t } = useTranslation('setup');
  const query = useSetupProgress({ refetchOnMountOrArgChange: true });

  return (
    <RecordLoader title={t('title')} query={query} skeleton={<SkeletonCards cardCount={4} />}>
      {(progress) => <ChecklistScreen progress={progress} onRefresh={query.refetch} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  completion: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
