import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParticipantRequest, RequestStatus } from '../../api/schema';
import { formatShortDateTime } from '../../format/time';
import { radius } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { isJobStage, JOB_STAGES } from './stages';

type StepState = 'past' | 'current' | 'future';

interface Step {
  status: RequestStatus;
  state: StepState;
  occurredAt?: string;
}

/** What has happened, in order, followed by the stages that remain. */
function buildSteps({ timeline, status }: ParticipantRequest): Step[] {
  const isActive = status === 'open' || isJobStage(status);
  const history =
    status === 'open' ? timeline.slice(-1) : timeline.filter((entry) => entry.status !== 'open');
  const remainingStages = isActive ? JOB_STAGES.slice(JOB_STAGES.indexOf(status) + 1) : [];
  return [
    ...history.map((entry, index): Step => ({
      ...entry,
      state: isActive && index === history.length - 1 ? 'current' : 'past',
    })),
    ...remainingStages.map((stage): Step => ({ status: stage, state: 'future' })),
  ];
}

interface StepProps {
  step: Step;
  isLast: boolean;
}

function StepMarker({ step: { status, state }, isLast }: StepProps) {
  const colors = useColors();
  const dotStyle = {
    past: { backgroundColor: colors.text, borderColor: colors.text },
    current: { borderColor: colors.accent, borderWidth: 5 },
    future: { borderColor: colors.borderStrong },
  }[state];
  return (
    <Column gap="none" align="center">
      <View style={[styles.dot, dotStyle]}>
        {state === 'past' && <Icon icon={status === 'cancelled' ? X : Check} size={12} color="background" />}
      </View>
      {!isLast && (
        <View style={[styles.line, { backgroundColor: state === 'past' ? colors.text : colors.border }]} />
      )}
    </Column>
  );
}

const LABEL_COLORS = { past: 'text', current: 'accent', future: 'textTertiary' } as const;

function StepRow({ step, isLast }: StepProps) {
  const { t } = useTranslation();
  const { status, state, occurredAt } = step;
  return (
    <Row gap="md" align="stretch">
      <StepMarker step={step} isLast={isLast} />
      <Row grows justify="space-between" style={!isLast && styles.spaced}>
        <Text color={LABEL_COLORS[state]} weight={state === 'current' ? 'bold' : 'regular'}>
          {t(`requests.status.${status}`)}
        </Text>
        {occurredAt && <Text variant="caption">{formatShortDateTime(occurredAt)}</Text>}
      </Row>
    </Row>
  );
}

export function Timeline({ request }: { request: ParticipantRequest }) {
  const steps = buildSteps(request);
  return (
    <Card style={styles.card} testID="timeline">
      {steps.map((step, index) => (
        <StepRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  dot: {
    width: 18,
    height: 18,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  line: { flex: 1, width: 2, marginBottom: -2 },
  spaced: { paddingBottom: 10 },
});
