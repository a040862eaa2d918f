import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate } from '@Core/calendar';
import type { PlanItemPlace } from '@Core/plan';
import type { Routine } from '@Core/records';
import type { Span } from '@Core/spans';

export type TabRoutes = { Day: undefined; Week: undefined; Wheel: undefined; Account: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SlotEditor: undefined;
  DatePicker: { copyTo?: CalendarDate; search?: boolean } | undefined;
  SyncDetails: undefined;
  Confirm: undefined;
  PlanEditor: PlanItemPlace;
  Pulse: { cycleId: string; weekStart: CalendarDate };
  Reflection: { cycleId: string; weekStart: CalendarDate };
  Routines: undefined;
  RoutineEditor: {
    routineId?: string;
    prefill?: Pick<Routine, 'text' | 'segmentId'> & Span;
  };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is typed
    interface RootParamList extends StackRoutes {}
  }
}
