import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { WeekdayButton } from '@Components/DateButton';
import { FormField } from '@Components/FormField';
import { FormFrame } from '@Components/FormFrame';
import { FailureNote } from '@Components/FormNotes';
import { FormScroll } from '@Components/FormScroll';
import { SegmentPicker } from '@Components/SegmentPicker';
import { Sheet } from '@Components/Sheet';
import { COMMON } from '@Constants/Wording/common';
import { PLAN } from '@Constants/Wording/planning';
import { weekOf } from '@Core/calendar';
import { TEXT_LIMITS } from '@Core/limits';
import type { PlanItemPlace } from '@Core/plan';
import { useSegment } from '@Hooks/usePlatform';
import type { PlanItemView } from '@Services/planning/forms';
import { usePlanForm } from '../hooks/usePlanForm';
import { useStyles } from '../styles';

export interface PlanFormProps {
  title: string;
  place: PlanItemPlace;
  view: PlanItemView;
}

export function PlanForm({ title, place, view }: PlanFormProps) {
  const styles = useStyles();
  const { control, setValue, submit, remove, failure, leaving } = usePlanForm(place, view);
  const [segmentId = null, chosenDate] = useWatch({ control, name: ['segmentId', 'date'] });
  const tint = useSegment(segmentId)?.colour;
  const field = { control, returnKeyType: 'done', onSubmitEditing: submit } as const;

  return (
    <FormFrame leaving={leaving}>
      <Sheet title={title}>
        <FormScroll style={styles.scroll} contentContainerStyle={styles.fields}>
          {view.parent && (
            <AppText ink="muted" numberOfLines={2}>
              {PLAN.under(view.parent.title)}
            </AppText>
          )}
          <FormField
            {...field}
            name="title"
            label={PLAN.title}
            limit={TEXT_LIMITS.title}
            placeholder={PLAN.forExample(PLAN[place.entity].example)}
            tint={tint}
            autoFocus={!view.item}
          />
          {place.entity === 'Goal' && (
            <>
              <SegmentPicker
                selectedId={segmentId}
                onPick={(id) => setValue('segmentId', id === segmentId ? null : id)}
              />
              <FormField
                {...field}
                name="target"
                label={PLAN.target}
                limit={TEXT_LIMITS.target}
                placeholder={PLAN.forExample(PLAN.targetExample)}
              />
            </>
          )}
          {place.entity === 'DailyTask' && (
            <View role="radiogroup" aria-label={PLAN.date} style={styles.days}>
              {weekOf(place.weekStart).map((date) => (
                <WeekdayButton
                  key={date}
                  date={date}
                  isSelected={date === chosenDate}
                  role="radio"
                  aria-checked={date === chosenDate}
                  onPress={() => setValue('date', date)}
                />
              ))}
            </View>
          )}
        </FormScroll>
        <FailureNote text={failure} />
        <View style={styles.buttons}>
          {remove && (
            <Button kind="danger" icon="trash-outline" label={COMMON.delete} onPress={remove} />
          )}
          <Button label={COMMON.save} tint={tint} onPress={submit} style={styles.save} />
        </View>
      </Sheet>
    </FormFrame>
  );
}
