import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { StandardDistance } from '@/domain/running/run.types';
import type { RecordRef } from '@/domain/time/stamp';

export type TabRoutes = {
  TodayTab: undefined;
  HistoryTab: undefined;
  ProgressTab: undefined;
  BodyTab: undefined;
  MoreTab: undefined;
};

/** Every screen, with what it needs to open. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Today: undefined;
  History: undefined;
  Progress: undefined;
  Body: undefined;
  More: undefined;

  ActiveWorkout: undefined;
  /** Without a workout, it enters a past one. */
  EditWorkout: { workout: RecordRef } | undefined;
  WorkoutSummary: { workout: RecordRef };
  WorkoutDetail: { workout: RecordRef };

  RunRecorder: undefined;
  /** With a run, it edits that run. */
  ManualRun: { run: RecordRef } | undefined;
  RunSummary: { run: RecordRef };
  RunDetail: { run: RecordRef; highlight?: StandardDistance };

  ExerciseDetail: { exerciseId: string };
  RunDistance: { distanceM: StandardDistance };

  Library: undefined;
  /** Edits a custom exercise, or starts a new one with a name. */
  ExerciseEditor: { exerciseId: string } | { name: string };

  Templates: undefined;
  /** Edits a template, or starts a new one, empty or from a workout. */
  TemplateEditor: { templateId?: string; workout?: RecordRef } | undefined;

  MeasurementEditor: { measurementId: string } | undefined;

  Notebook: undefined;
  NoteEditor: { noteId: string } | undefined;

  Settings: undefined;
  AddHistory: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** A feature's screens, as the navigators take them. */
export type FeatureScreens = {
  [Name in keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    title: string;
    /**
     * A `tab` is the first screen of its tab. A `page` is pushed on whichever
     * stack opens it. A `task` covers the tab bar.
     */
    placement: 'tab' | 'page' | 'task';
  };
};
