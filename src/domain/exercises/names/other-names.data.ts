/** The equipment of each built-in exercise whose name leaves it out. */
// prettier-ignore
export const UNSPOKEN_EQUIPMENT: Record<string, string[]> = {
  Barbell: [
    'Bench Press', 'Incline Bench Press', 'Decline Bench Press', 'Floor Press',
    'Close-Grip Bench Press', 'JM Press', 'Skull Crusher', 'Preacher Curl',
    'Reverse Curl', 'Deadlift', 'Sumo Deadlift', 'Romanian Deadlift',
    'Stiff-Leg Deadlift', 'Rack Pull', 'Pendlay Row', 'Good Morning',
    'Overhead Press', 'Seated Overhead Press', 'Push Press', 'Upright Row',
    'Squat', 'Front Squat', 'Box Squat', 'Overhead Squat', 'Hip Thrust',
    'Clean', 'Power Clean', 'Hang Clean', 'Clean Pull', 'Clean and Jerk',
    'Split Jerk', 'Snatch', 'Power Snatch', 'Hang Snatch', 'Snatch Pull',
    'Thruster'
  ],
  Dumbbell: [
    'Arnold Press', 'Lateral Raise', 'Front Raise', 'Hammer Curl',
    'Concentration Curl', 'Wrist Curl', 'Reverse Wrist Curl',
    'Triceps Kickback', 'Goblet Squat', 'Bulgarian Split Squat'
  ],
  Cable: [
    'Lat Pulldown', 'Close-Grip Lat Pulldown', 'Single-Arm Lat Pulldown',
    'Straight-Arm Pulldown', 'Face Pull', 'Triceps Pushdown', 'Rope Pushdown',
    'Pallof Press'
  ],
  Machine: [
    'Hack Squat', 'Leg Press', 'Leg Extension', 'Lying Leg Curl',
    'Seated Leg Curl', 'Hip Abduction', 'Hip Adduction', 'Standing Calf Raise',
    'Seated Calf Raise', 'Calf Press', 'Elliptical', 'Stair Climber'
  ],
  Kettlebell: ['Turkish Get-Up']
};

/** What other apps call the same movement on the same equipment. */
// prettier-ignore
export const OTHER_NAMES: Record<string, string[]> = {
  'Incline Bench Press': ['Incline Barbell Press'],
  'Incline Dumbbell Press': ['Incline Dumbbell Bench Press'],
  'Decline Dumbbell Press': ['Decline Dumbbell Bench Press'],
  'Smith Machine Incline Press': ['Smith Machine Incline Bench Press'],
  'Machine Chest Press': ['Machine Bench Press'],
  'Dumbbell Fly': ['Dumbbell Chest Fly'],
  'Incline Dumbbell Fly': ['Incline Dumbbell Chest Fly'],
  'Cable Fly': ['Cable Chest Fly', 'Cable Crossover', 'Cable Fly Crossover'],
  'Low Cable Fly': ['Low Cable Fly Crossover'],
  'Machine Fly': ['Machine Chest Fly', 'Seated Machine Fly', 'Pec Deck', 'Machine Pec Deck', 'Pec Deck Butterfly'],
  'Dip': ['Chest Dip', 'Triceps Dip', 'Parallel Bar Triceps Dip'],
  'Assisted Dip': ['Assisted Chest Dip', 'Assisted Triceps Dip'],
  'Dumbbell Row': ['One-Arm Dumbbell Row', 'Bent Over One Arm Dumbbell Row'],
  'Chest-Supported Dumbbell Row': ['Chest Supported Incline Dumbbell Row', 'Incline Dumbbell Row'],
  'Seated Cable Row': ['Cable Row', 'V Grip Seated Cable Row'],
  'Machine Row': ['Seated Machine Row'],
  'Straight-Arm Pulldown': ['Straight Arm Lat Pulldown', 'Straight Arm Pushdown'],
  'Back Extension': ['Hyperextension', 'Back Extension Hyperextension'],
  'Overhead Press': ['Standing Overhead Press'],
  'Machine Shoulder Press': ['Seated Machine Shoulder Press'],
  'Dumbbell Reverse Fly': ['Dumbbell Rear Delt Fly', 'Dumbbell Rear Delt Reverse Fly', 'Dumbbell Rear Delt Raise'],
  'Cable Reverse Fly': ['Cable Rear Delt Fly', 'Cable Rear Delt Reverse Fly'],
  'Machine Reverse Fly': ['Machine Rear Delt Fly', 'Machine Rear Delt Reverse Fly', 'Reverse Pec Deck'],
  'Incline Dumbbell Curl': ['Seated Incline Dumbbell Curl'],
  'Wrist Curl': ['Seated Palms Up Wrist Curl'],
  'Reverse Wrist Curl': ['Seated Palms Down Wrist Curl'],
  'Triceps Pushdown': ['Straight Bar Triceps Pushdown'],
  'Rope Pushdown': ['Triceps Rope Pushdown'],
  'Machine Dip': ['Seated Machine Dip'],
  'Stiff-Leg Deadlift': ['Straight Leg Deadlift'],
  'Leg Press': ['Seated Leg Press'],
  'Calf Press': ['Calf Press on Leg Press'],
  'Bodyweight Squat': ['Air Squat'],
  'Nordic Curl': ['Nordic Hamstring Curl'],
  'Ab Wheel Rollout': ['Ab Wheel'],
  "Farmer's Walk": ["Farmer's Carry"],
  'Medicine Ball Slam': ['Ball Slam'],
  'Jump Rope': ['Skipping'],
  'Cycling': ['Indoor Cycling', 'Stationary Bike'],
  'Elliptical': ['Elliptical Trainer'],
  'Stair Climber': ['Stair Machine']
};
