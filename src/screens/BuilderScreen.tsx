/** The builder: names a routine of her own and puts its movements in order. */
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DraftItems } from '../components/builder/DraftItems';
import { MovementPicker } from '../components/builder/MovementPicker';
import { BackButton, Button, Notice, Screen, TextField } from '../components/ui';
import { usePremium } from '../hooks/billing/usePremium';
import { useListScroll } from '../hooks/builder/useListScroll';
import { useLeaveGuard } from '../hooks/navigation/useLeaveGuard';
import { useDeleteRoutine } from '../hooks/routine/useDeleteRoutine';
import { useAppDispatch, useAppSelector } from '../hooks/store/useStore';
import { type Draft, draftFrom, draftOf, titleFault } from '../services/builder/draft';
import { selectPlan } from '../store/selectors/plans';
import { saveRoutine } from '../store/thunks/routines';
import type { ScreenProps } from '../types/routes';

export function BuilderScreen({
  navigation,
  route,
}: ScreenProps<'Builder'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deleteRoutine = useDeleteRoutine();
  const { routineId, copyOf } = route.params ?? {};
  const premium = usePremium();
  const saved = useAppSelector((state) =>
    routineId ? state.routines[routineId] : undefined
  );
  const copied = useAppSelector((state) => copyOf && selectPlan(state, copyOf, premium));
  const [opened] = useState(saved);
  const [defaultValues] = useState(() =>
    copied && !copied.refused ? draftFrom(copied) : draftOf(saved)
  );
  const { scrollRef, scrollProps, dragScroll, openAtEnd } = useListScroll();
  const [picking, setPicking] = useState(false);

  const { control, formState, getValues, handleSubmit } = useForm<Draft>({
    defaultValues,
  });
  const title = useController({
    control,
    name: 'title',
    rules: { validate: titleFault },
  });
  const items = useController({
    control,
    name: 'items',
    rules: { required: t('builder.itemsMissing') },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty, {
    ...t('builder.leave', { returnObjects: true }),
    destructive: true,
  });

  const save = handleSubmit((draft) => {
    dispatch(saveRoutine(draft, opened));
    allowLeaving();
    // A second quick tap finds the screen already closing.
    if (!navigation.isFocused()) {
      return;
    }
    if (copyOf) {
      navigation.replace('RoutineDetail', { routineId: draft.id });
    } else {
      navigation.goBack();
    }
  });
  const remove = async (): Promise<void> => {
    if (saved && (await deleteRoutine(saved))) {
      allowLeaving();
      navigation.popTo('Tabs', { screen: 'Browse' });
    }
  };

  if (picking) {
    return (
      <MovementPicker
        routineId={getValues('id')}
        items={items.field.value}
        onChange={items.field.onChange}
        onClose={() => {
          openAtEnd();
          setPicking(false);
        }}
      />
    );
  }
  return (
    <GestureHandlerRootView>
      <Screen
        title={t(routineId ? 'builder.editTitle' : 'builder.newTitle')}
        bar={<BackButton />}
        scrollRef={scrollRef}
        scrollProps={scrollProps}
        footer={<Button label={t('common.save')} onPress={save} />}
      >
        <TextField
          ref={title.field.ref}
          label={t('builder.name')}
          placeholder={t('builder.namePlaceholder')}
          enterKeyHint="done"
          value={title.field.value}
          onChangeText={title.field.onChange}
          error={title.fieldState.error?.message}
        />
        {items.field.value.length > 0 && (
          <DraftItems
            items={items.field.value}
            scroll={dragScroll}
            onChange={items.field.onChange}
          />
        )}
        <Button
          variant="secondary"
          icon="plus"
          label={t('builder.add')}
          onPress={() => setPicking(true)}
        />
        {items.fieldState.error?.message ? (
          <Notice error message={items.fieldState.error.message} />
        ) : null}
        {saved && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('builder.delete.action')}
            onPress={remove}
          />
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}
