import { BUILT_IN_ROWS } from './built-in-exercises.data';
import { CATEGORIES, type Exercise } from './exercise.types';

export const BUILT_IN_EXERCISES: readonly Exercise[] = CATEGORIES.flatMap(
  category =>
    BUILT_IN_ROWS[category].map(
      ([id, name, kind, primaryMuscles, secondaryMuscles]) => ({
        id,
        name,
        category,
        primaryMuscles,
        secondaryMuscles,
        kind,
        builtIn: true,
        hidden: false,
        deleted: false,
        createdAt: 0
      })
    )
);
