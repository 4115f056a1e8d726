/** Start, and beneath it the quiet ways to look at the routine or get a different one. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { JustTodaySheet } from './JustTodaySheet';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useStartRoutine } from '../../hooks/routine/useStartRoutine';
import { useAppSelector } from '../../hooks/store/useStore';
import { useChangeSuggestion } from '../../hooks/today/useChangeSuggestion';
import { backToFirst, tryAnother } from '../../store/thunks/suggestion';
import { spacing } from '../../theme';
import { useTextScale } from '../../theme/useTheme';
import type { Plan } from '../../types/plan';
import { Button, Icon, type IconName, Row, Text, Touchable } from '../ui';

/** Below this width, at her text size, each quiet action takes a line of its own. */
const WIDTH_FOR_THREE = 320;

interface QuietActionProps {
  icon: IconName;
  label: string;
  /** On a line of its own, under the others. */
  alone?: boolean;
  onPress: () => void;
}

function QuietAction({ icon, label, alone, onPress }: QuietActionProps): ReactElement {
  const isAbreast = useWindowDimensions().width / useTextScale() >= WIDTH_FOR_THREE;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={
        isAbreast && !alone ? styles.action : [styles.line, isAbreast && styles.centred]
      }
    >
      <Icon name={icon} size={22} color="primary" />
      <Text preset="small" tone="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  plan: Plan;
  /** Goes straight under Start. */
  children?: ReactNode;
}

export function SuggestionActions({
  plan: { routineId },
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const start = useStartRoutine();
  const change = useChangeSuggestion();
  const hasTried = useAppSelector((state) =>
    Boolean(state.suggestion?.passedOver.length)
  );
  const [isChoosing, setChoosing] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        icon="play"
        label={t('common.start')}
        onPress={() => start({ routineId })}
      />
      {children}
      <Row wrap gap="xs" style={styles.quiet}>
        <QuietAction
          icon="format-list-bulleted"
          label={t('today.preview')}
          onPress={() => navigation.navigate('RoutineDetail', { routineId })}
        />
        <QuietAction
          icon="shuffle-variant"
          label={t('today.tryAnother')}
          onPress={() => change(tryAnother())}
        />
        <QuietAction
          icon="tune-variant"
          label={t('today.justToday.title')}
          onPress={() => setChoosing(true)}
        />
        {hasTried && (
          <QuietAction
            alone
            icon="undo-variant"
            label={t('today.backToFirst')}
            onPress={() => change(backToFirst())}
          />
        )}
      </Row>
      {isChoosing && <JustTodaySheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // These bring their own padding, which would double the card's.
  actions: { gap: spacing.sm, marginBottom: -spacing.sm },
  quiet: { marginHorizontal: -spacing.sm },
  line: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  centred: { justifyContent: 'center' },
  action: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
